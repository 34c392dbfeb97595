import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Typography } from '@/shared/components/ui/Typography';

export function PhotoCounter({ index, count }: { index: number; count: number }): ReactNode {
  if (count < 2) return null;
  return (
    <View className="rounded-full bg-black/60 px-2.5 py-1">
      <Typography variant="small" color="on-media">{`${index + 1} / ${count}`}</Typography>
    </View>
  );
}
