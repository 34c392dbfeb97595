import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/shared/components/ui/Card';
import { EmptyCard } from '@/shared/components/ui/EmptyCard';
import { FigureRowSkeleton } from '@/shared/components/ui/FigureRow';
import { LoadErrorBanner } from '@/shared/components/ui/LoadErrorBanner';
import { Skeleton } from '@/shared/components/ui/Skeleton';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { Progress } from './mapWithProgress';
import { ProgressLine } from './ProgressLine';

interface LoadingSummaryProps {
  progress?: Progress;
  error: unknown;
  onRetry: () => void;
}

/** The placeholder for a report's totals until all of its rows have loaded. */
export function LoadingSummary({ progress, error, onRetry }: LoadingSummaryProps): ReactNode {
  const { t } = useTranslation();
  if (error) return <LoadErrorBanner error={error} onRetry={onRetry} />;
  return (
    <Card className="min-h-[224px]">
      <Skeleton>
        <FigureRowSkeleton />
      </Skeleton>
      <View className="grow justify-center px-6 pb-6">
        {progress && <ProgressLine {...progress} label={t('activityReport.loading')} />}
      </View>
    </Card>
  );
}

export function EmptySummary({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  return <EmptyCard scene="box" title={t('activityReport.emptyTitle')} message={message} />;
}
