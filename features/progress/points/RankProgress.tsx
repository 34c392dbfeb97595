import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getRankProgress, RANK_THRESHOLDS } from '@/domain/points/ranks';
import { ProgressBar } from '@/shared/components/ui/ProgressBar';
import { RankBadge } from '@/shared/components/ui/RankBadge';
import { Typography } from '@/shared/components/ui/Typography';
import { formatNumber } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';

interface RankProgressProps {
  totalPoints: number;
  /** Shows the next threshold beside the total, in place of a line with the distance. */
  isCompact?: boolean;
}

/** The rank, total and distance to the next rank, in white for a coloured background. */
export function RankProgress({ totalPoints, isCompact }: RankProgressProps): ReactNode {
  const { t } = useTranslation();
  const { rank, nextRank, remainingPoints, fraction } = getRankProgress(totalPoints);

  return (
    <View className="flex-row items-center gap-3 px-3.5 py-3">
      <RankBadge rank={rank} size={isCompact ? 40 : 48} />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Typography variant="strong" color="on-media">
            {t(`ranks.titles.${rank}`)}
          </Typography>
          <Typography variant={isCompact ? 'strong' : 'heading'} color="on-media">
            {isCompact && nextRank
              ? `${formatNumber(totalPoints)} / ${t('ranks.points', { count: RANK_THRESHOLDS[nextRank] })}`
              : t('ranks.points', { count: totalPoints })}
          </Typography>
        </View>
        <ProgressBar
          fraction={fraction}
          label={t('ranks.progress')}
          color="highlight"
          trackColor="#FFFFFF38"
        />
        {!isCompact && (
          <Typography variant="caption" color="on-media">
            {nextRank
              ? t('ranks.remaining', { count: remainingPoints, rank: nextRank })
              : t('ranks.topRank')}
          </Typography>
        )}
      </View>
    </View>
  );
}
