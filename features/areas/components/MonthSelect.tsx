import type { ReactNode } from 'react';
import { getJstMonth, shiftMonth } from '@/domain/time/calendar';
import { OptionSelect } from '@/shared/components/ui/OptionSelect';
import { formatDate } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNow } from '@/shared/time/useNow';
import { formatMonth } from '../services/areaFormat';

const MONTH_COUNT = 13;

interface MonthSelectProps {
  month: string;
  onSelect: (month: string) => void;
}

export function MonthSelect({ month, onSelect }: MonthSelectProps): ReactNode {
  const { t } = useTranslation();
  const currentMonth = getJstMonth(useNow());
  const options = Array.from({ length: MONTH_COUNT }, (_, index) => {
    const value = shiftMonth(currentMonth, -index);
    return { value, label: formatDate(`${value}-01`, { month: 'long', year: 'numeric' }) };
  });

  return (
    <OptionSelect
      title={t('history.month')}
      options={options}
      selectedValue={month}
      selectedLabel={formatMonth(month)}
      onSelect={onSelect}
    />
  );
}
