import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  calculatePostAward,
  EARNING_POSTS_PER_DAY,
  isDailyCapReached,
} from '@/domain/points/activityPoints';
import { Icon } from '@/shared/components/ui/Icon';
import { Typography } from '@/shared/components/ui/Typography';
import { usePublishedTodayCount } from '../hooks/usePublishedTodayCount';
import { typedMinutesSchema, type PostFieldProps } from '../services/postForm';

/** What the post will earn, and where it stands against today's cap. */
export function PointsPreview({ control }: PostFieldProps): ReactNode {
  const { t } = useTranslation();
  const publishedCount = usePublishedTodayCount();
  const minutes = typedMinutesSchema.safeParse(useWatch({ control, name: 'minutes' })).data ?? 0;
  const limit = EARNING_POSTS_PER_DAY;

  return (
    <View className="shrink">
      <View className="flex-row items-center gap-1">
        <Icon name="sparkles" size={17} color="points" />
        <Typography variant="heading" color="points" className="shrink">
          {t('units.pointsEarned', { count: calculatePostAward(minutes, publishedCount ?? 0) })}
        </Typography>
      </View>
      {publishedCount !== null && (
        <Typography variant="caption" color="text-muted">
          {isDailyCapReached(publishedCount)
            ? t('composer.dailyCapReached', { limit })
            : t('composer.dailyProgress', { position: publishedCount + 1, limit })}
        </Typography>
      )}
    </View>
  );
}
