import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getStartYear,
  listStartYears,
  setStartYear,
  splitIntoMonths,
  type Period,
} from '@/domain/history/period';
import { useCurrentUser } from '@/shared/account/currentUser';
import { OptionSheet, type OptionSheetProps } from '@/shared/components/ui/OptionSheet';
import { SelectButton } from '@/shared/components/ui/SelectButton';
import { useNow } from '@/shared/time/useNow';
import { formatMonthName, formatStartYear } from '../services/periodLabels';

export interface PeriodPickerProps {
  period: Period;
  onChange: (period: Period) => void;
}

export function YearPicker({ period, onChange }: PeriodPickerProps): ReactNode {
  const { t } = useTranslation();
  const years = listStartYears(period.kind, useCurrentUser().createdAt, useNow());
  const selectedYear = getStartYear(period);
  return (
    <OptionPicker
      title={t('history.year')}
      options={years.map((year) => ({ value: year, label: formatStartYear(period.kind, year) }))}
      selectedValue={selectedYear}
      selectedLabel={formatStartYear(period.kind, selectedYear)}
      onSelect={(year) => onChange(setStartYear(period, year))}
    />
  );
}

/** Chooses a month of `period.year`, or all of them. */
export function MonthPicker({ period, onChange }: PeriodPickerProps): ReactNode {
  const { t } = useTranslation();
  const wholeYear: Period = { ...period, kind: 'year' };
  const monthOptions = splitIntoMonths(wholeYear).map((option) => ({
    value: option.month,
    label: formatMonthName(option),
  }));
  const isMonth = period.kind === 'month';
  return (
    <OptionPicker
      title={t('history.month')}
      options={[{ value: null, label: t('history.allMonths') }, ...monthOptions]}
      selectedValue={isMonth ? period.month : null}
      selectedLabel={isMonth ? formatMonthName(period) : t('history.allMonths')}
      onSelect={(month) => onChange(month ? { ...period, kind: 'month', month } : wholeYear)}
    />
  );
}

interface OptionPickerProps<Value> extends Omit<OptionSheetProps<Value>, 'isVisible' | 'onClose'> {
  selectedLabel: string;
}

function OptionPicker<Value>({
  selectedLabel,
  ...sheetProps
}: OptionPickerProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectButton
        fieldName={sheetProps.title}
        value={selectedLabel}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...sheetProps} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
