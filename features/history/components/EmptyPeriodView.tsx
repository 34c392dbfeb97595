import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Period } from '@/domain/history/period';
import { PostActivityButton } from '@/features/progress/points/PostActivityButton';
import { Button } from '@/shared/components/ui/Button';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { formatPeriod, formatStartYear } from '../services/periodLabels';

interface EmptyPeriodViewProps {
  period: Period;
  onChangePeriod: (period: Period) => void;
}

export function EmptyPeriodView({ period, onChangePeriod }: EmptyPeriodViewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyView
      scene="calendar"
      title={t('history.emptyTitle', { period: formatPeriod(period) })}
      message={t('history.emptyMessage')}
    >
      <PostActivityButton />
      {period.kind === 'month' && (
        <Button
          label={t('history.showYear', { year: formatStartYear('year', period.year) })}
          variant="text"
          onPress={() => onChangePeriod({ ...period, kind: 'year' })}
        />
      )}
    </EmptyView>
  );
}
