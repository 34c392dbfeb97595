import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Challenge } from '@/domain/habits/challenges';
import { convertToGrayscale } from '@/domain/illustrations/grayscale';
import { STAMPS } from '@/domain/illustrations/stamps';
import { IllustrationImage } from '@/shared/components/illustrations/IllustrationImage';

/** Decorative: the stamp of `challenge`, in grey until it is completed. */
export function Stamp({ challenge, size }: { challenge: Challenge; size: number }): ReactNode {
  const { name, isCompleted } = challenge;
  const illustration = useMemo(
    () => (isCompleted ? STAMPS[name] : convertToGrayscale(STAMPS[name])),
    [name, isCompleted],
  );
  return (
    <View className={isCompleted ? 'opacity-100' : 'opacity-50'}>
      <IllustrationImage illustration={illustration} width={size} />
    </View>
  );
}
