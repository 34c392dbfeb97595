import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  getPeriodAt,
  hasStarted,
  listYears,
  shiftPeriod,
  type Period,
} from '@/domain/history/period';
import { useCurrentUser } from '@/shared/account/currentUser';
import { OptionSelect } from '@/shared/components/ui/OptionSelect';
import { PeriodStepper } from '@/shared/components/ui/PeriodStepper';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNow } from '@/shared/time/useNow';
import { MonthPicker } from './MonthPicker';

interface PeriodBarProps {
  /** A month or a calendar year. */
  period: Period;
  onChange: (period: Period) => void;
}

/** The year and month pickers, between steps to the adjacent periods. None leads to the future. */
export function PeriodBar({ period, onChange }: PeriodBarProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const years = listYears(useCurrentUser().createdAt, now);

  function selectYear(year: number): void {
    onChange(hasStarted({ ...period, year }, now) ? { ...period, year } : getPeriodAt(now));
  }

  return (
    <View className="px-1.5 pb-2">
      <PeriodStepper
        unit={period.kind === 'month' ? 'month' : 'year'}
        hasPrevious={years.includes(shiftPeriod(period, -1).year)}
        hasNext={hasStarted(shiftPeriod(period, 1), now)}
        onStep={(offset) => onChange(shiftPeriod(period, offset))}
      >
        <OptionSelect
          title={t('history.year')}
          options={years.map((year) => ({ value: year, label: t('history.yearLabel', { year }) }))}
          selectedValue={period.year}
          onSelect={selectYear}
        />
        <MonthPicker period={period} onChange={onChange} />
      </PeriodStepper>
    </View>
  );
}
