import type { ReactNode } from 'react';
import type { Period } from '@/domain/history/period';
import type { Category } from '@/domain/posts/categories';
import { PostActivityButton } from '@/features/progress/points/PostActivityButton';
import { Button } from '@/shared/components/ui/Button';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { formatPeriod } from '../services/periodLabels';

interface EmptyPeriodViewProps {
  period: Period;
  /** The active filter. */
  category: Category | null;
  onChangePeriod: (period: Period) => void;
  onClearCategory: () => void;
}

export function EmptyPeriodView(props: EmptyPeriodViewProps): ReactNode {
  const { period, category, onChangePeriod, onClearCategory } = props;
  const { t } = useTranslation();
  // The no-break space keeps a month and its year on one line.
  const title = t('history.emptyTitle', { period: formatPeriod(period).replace(' ', '\u00a0') });
  const wholeYear: Period = { ...period, kind: 'year' };

  if (category) {
    const message = t('history.filteredMessage', { category: t(`categories.${category}.full`) });
    return (
      <EmptyView scene={category} title={title} message={message}>
        <Button label={t('history.clearCategory')} variant="soft" onPress={onClearCategory} />
      </EmptyView>
    );
  }
  return (
    <EmptyView scene="calendar" title={title} message={t('history.emptyMessage')}>
      <PostActivityButton />
      {period.kind === 'month' && (
        <Button
          label={t('history.showYear', { year: formatPeriod(wholeYear) })}
          variant="text"
          onPress={() => onChangePeriod(wholeYear)}
        />
      )}
    </EmptyView>
  );
}
