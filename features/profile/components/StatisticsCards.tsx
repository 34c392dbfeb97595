import type { ReactNode } from 'react';
import { View } from 'react-native';
import { calculateTotalMinutes, type OwnStatistics } from '@/domain/users/ownStatistics';
import type { Statistics } from '@/domain/users/statistics';
import { FigureRow } from '@/shared/components/ui/FigureRow';
import { LoadErrorBanner } from '@/shared/components/ui/LoadErrorBanner';
import { formatNumber, formatTotalTime } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsOnline } from '@/shared/network/connectivity';
import type { LiveResult } from '@/shared/query/useLiveQuery';
import { RadarCard } from './RadarCard';
import { StatisticsSkeleton } from './StatisticsSkeleton';

interface StatisticsCardsProps {
  statistics: LiveResult<Statistics>;
  ownStatistics: OwnStatistics | undefined;
}

export function StatisticsCards({ statistics, ownStatistics }: StatisticsCardsProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data, error, retry } = statistics;

  if (!data) {
    return error || !isOnline ? (
      <LoadErrorBanner error={error} onRetry={retry} />
    ) : (
      <StatisticsSkeleton />
    );
  }
  const { postCount } = ownStatistics ?? data;
  const minutes = ownStatistics ? calculateTotalMinutes(ownStatistics) : data.minutes;
  const figures = [
    { label: t('profile.timeGiven'), value: formatTotalTime(minutes) },
    { label: t('profile.postCount'), value: formatNumber(postCount) },
    { label: t('profile.likeCount'), value: formatNumber(data.likeCount) },
    { label: t('profile.tipCount'), value: formatNumber(data.tipCount) },
  ];
  return (
    <>
      <View className="-mx-2 -my-3.5">
        <FigureRow figures={figures} />
      </View>
      <RadarCard statistics={data} />
    </>
  );
}
