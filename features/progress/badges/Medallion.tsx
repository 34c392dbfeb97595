import { useMemo, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import type { BadgeDefinition } from '@/domain/badges/badges';
import { convertToGrayscale } from '@/domain/illustrations/grayscale';
import { IllustrationImage } from '@/shared/components/illustrations/IllustrationImage';
import { buildBadgeArtwork } from './badgeArtwork';

interface MedallionProps {
  badge: BadgeDefinition;
  size: number;
  isLocked?: boolean;
}

/** Decorative: the badge's artwork with its target on the ribbon, in grey while it is locked. */
export function Medallion({ badge, size, isLocked = false }: MedallionProps): ReactNode {
  const artwork = useMemo(() => {
    const coloredArtwork = buildBadgeArtwork(badge);
    return isLocked ? convertToGrayscale(coloredArtwork) : coloredArtwork;
  }, [badge, isLocked]);

  return (
    <View aria-hidden className={isLocked ? 'opacity-50' : 'opacity-100'}>
      <IllustrationImage illustration={artwork} width={size} />
      <Text
        allowFontScaling={false}
        className="absolute inset-x-0 text-center font-extrabold text-on-media"
        style={{ top: size * 0.74, fontSize: size * 0.16, lineHeight: size * 0.2 }}
      >
        {badge.target}
      </Text>
    </View>
  );
}
