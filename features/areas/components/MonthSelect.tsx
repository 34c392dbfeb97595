import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getJstMonth, shiftMonth } from '@/domain/time/calendar';
import { OptionSheet } from '@/shared/components/ui/OptionSheet';
import { SelectButton } from '@/shared/components/ui/SelectButton';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { formatDate } from '@/shared/i18n/format';
import { useNow } from '@/shared/time/useNow';
import { formatMonth } from '../services/areaFormat';

const MONTH_COUNT = 13;

interface MonthSelectProps {
  month: string;
  onSelect: (month: string) => void;
}

export function MonthSelect({ month, onSelect }: MonthSelectProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useOverlay();
  const currentMonth = getJstMonth(useNow());
  const options = Array.from({ length: MONTH_COUNT }, (_, index) => {
    const value = shiftMonth(currentMonth, -index);
    return { value, label: formatDate(`${value}-01`, { month: 'long', year: 'numeric' }) };
  });

  return (
    <>
      <SelectButton fieldName={t('areas.month')} value={formatMonth(month)} onPress={sheet.open} />
      <OptionSheet
        {...sheet.props}
        title={t('areas.month')}
        options={options}
        selectedValue={month}
        onSelect={onSelect}
      />
    </>
  );
}
