import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sumByCategory, type CategoryTotals } from '@/domain/history/activityTotals';
import type { Post } from '@/domain/posts/post';
import { Card } from '@/shared/components/ui/Card';
import { IconTile } from '@/shared/components/ui/IconTile';
import { ProgressBar } from '@/shared/components/ui/ProgressBar';
import { Typography } from '@/shared/components/ui/Typography';
import { CATEGORY_STYLES } from '@/shared/theme/categoryStyles';
import { useTheme } from '@/shared/theme/useTheme';
import { formatDuration } from '@/shared/i18n/format';

export function CategoryChart({ posts }: { posts: Post[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="gap-3 p-3.5">
      <Typography role="heading" variant="heading">
        {t('activityReport.chartTitle')}
      </Typography>
      {sumByCategory(posts).map((totals) => (
        <CategoryBar key={totals.category} {...totals} />
      ))}
    </Card>
  );
}

function CategoryBar({ category, minutes, barFraction }: CategoryTotals): ReactNode {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const { icon, [scheme]: colors } = CATEGORY_STYLES[category];
  const name = t(`categories.${category}.full`);
  const duration = formatDuration(minutes);

  return (
    <View accessible aria-label={`${name}, ${duration}`} className="flex-row items-center gap-2.5">
      <IconTile icon={icon} tone={colors} size={36} />
      <View aria-hidden className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Typography variant="caption">{name}</Typography>
          <Typography variant="label">{duration}</Typography>
        </View>
        <ProgressBar fraction={barFraction} label={name} color={colors.foreground} />
      </View>
    </View>
  );
}
