import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import beachPhoto from '@/assets/welcome/beach-white-sand.webp';
import dogsPhoto from '@/assets/welcome/dogs-shiba.webp';
import lanternsPhoto from '@/assets/welcome/street-night-lanterns.webp';
import { calculateActivityPoints } from '@/domain/points/activityPoints';
import type { Category } from '@/domain/posts/categories';
import { CategoryTag } from '@/shared/components/CategoryTag';
import { FontScaleLimit } from '@/shared/components/ui/FontScaleLimit';
import { Icon } from '@/shared/components/ui/Icon';
import { Typography } from '@/shared/components/ui/Typography';
import { FLOATING_SHADOW } from '@/shared/theme/tokens';

const COLLAGE_WIDTH = 390;
const COLLAGE_HEIGHT = 340;
const MIN_COLLAGE_HEIGHT = 140;
// What the rest of Welcome needs for its consent notice to show without scrolling.
const RESERVED_HEIGHT = 470;

/** Three example activities, laid out at a fixed size and scaled to the window. */
export function WelcomeCollage(): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const availableHeight = Math.max(height - RESERVED_HEIGHT, MIN_COLLAGE_HEIGHT);
  const scale = Math.min(width / COLLAGE_WIDTH, availableHeight / COLLAGE_HEIGHT);

  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ height: COLLAGE_HEIGHT * scale }}
    >
      <View style={{ width: COLLAGE_WIDTH, height: COLLAGE_HEIGHT, transform: [{ scale }] }}>
        <PhotoCard
          category="litter"
          photo={beachPhoto}
          className="left-[22px] top-5 rotate-[-8deg]"
        />
        <PhotoCard
          category="patrol"
          photo={lanternsPhoto}
          className="right-[22px] top-3 rotate-[8deg]"
        />
        <PhotoCard
          category="animals"
          photo={dogsPhoto}
          className="left-[116px] top-[140px] -rotate-1"
        />
        <View
          className="absolute right-10 top-[280px] rotate-6 flex-row items-center gap-1.5 rounded-full bg-points-soft px-3 py-1.5"
          style={FLOATING_SHADOW}
        >
          <Icon name="sparkles" size={16} color="points" />
          <Typography variant="strong" color="points" allowFontScaling={false}>
            {t('units.pointsEarned', { count: calculateActivityPoints(60) })}
          </Typography>
        </View>
      </View>
    </View>
  );
}

interface PhotoCardProps {
  category: Category;
  photo: number;
  className: string;
}

function PhotoCard({ category, photo, className }: PhotoCardProps): ReactNode {
  return (
    <View
      className={`absolute w-[156px] items-start gap-1.5 rounded-card bg-surface p-1.5 ${className}`}
      style={FLOATING_SHADOW}
    >
      <FontScaleLimit value={1}>
        <CategoryTag category={category} />
      </FontScaleLimit>
      <Image source={photo} style={{ width: 144, height: 138, borderRadius: 14 }} />
    </View>
  );
}
