import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Statistics } from '@/domain/users/statistics';
import { Card } from '@/shared/components/ui/Card';
import { FigureRow } from '@/shared/components/ui/FigureRow';
import { LoadErrorBanner } from '@/shared/components/ui/LoadErrorBanner';
import type { Subscription } from '@/shared/firebase/useSubscription';
import { formatNumber } from '@/shared/i18n/format';
import { useIsOnline } from '@/shared/network/connectivity';
import { RadarCard } from './RadarCard';
import { StatisticsSkeleton } from './StatisticsSkeleton';

export function StatisticsCards({
  statistics,
}: {
  statistics: Subscription<Statistics>;
}): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { value, error, retry } = statistics;

  if (!value) {
    return error || !isOnline ? (
      <LoadErrorBanner error={error} onRetry={retry} />
    ) : (
      <StatisticsSkeleton />
    );
  }
  const figures = (['postCount', 'likeCount', 'tipCount'] as const).map((field) => ({
    label: t(`profile.${field}`),
    value: formatNumber(value[field]),
  }));
  return (
    <>
      <Card>
        <FigureRow figures={figures} />
      </Card>
      <RadarCard statistics={value} />
    </>
  );
}
