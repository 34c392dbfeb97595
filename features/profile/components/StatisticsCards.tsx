import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Statistics } from '@/domain/users/statistics';
import { Card } from '@/shared/components/ui/Card';
import { FigureRow } from '@/shared/components/ui/FigureRow';
import { LoadErrorBanner } from '@/shared/components/ui/LoadErrorBanner';
import { formatNumber } from '@/shared/i18n/format';
import { useIsOnline } from '@/shared/network/connectivity';
import type { LiveResult } from '@/shared/query/useLiveQuery';
import { RadarCard } from './RadarCard';
import { StatisticsSkeleton } from './StatisticsSkeleton';

export function StatisticsCards({ statistics }: { statistics: LiveResult<Statistics> }): ReactNode {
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
  const figures = (['postCount', 'likeCount', 'tipCount'] as const).map((field) => ({
    label: t(`profile.${field}`),
    value: formatNumber(data[field]),
  }));
  return (
    <>
      <Card>
        <FigureRow figures={figures} />
      </Card>
      <RadarCard statistics={data} />
    </>
  );
}
