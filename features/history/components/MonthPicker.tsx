import type { ReactNode } from 'react';
import { View } from 'react-native';
import { hasStarted, splitIntoMonths, type Period } from '@/domain/history/period';
import { Chip } from '@/shared/components/ui/Chip';
import { SelectButton } from '@/shared/components/ui/SelectButton';
import { Sheet } from '@/shared/components/ui/Sheet';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';
import { useNow } from '@/shared/time/useNow';
import { formatMonthName } from '../services/periodLabels';

interface MonthPickerProps {
  /** A month or a calendar year. */
  period: Period;
  onChange: (period: Period) => void;
}

/** Offers the whole year of `period`, and a grid of its months that have started. */
export function MonthPicker({ period, onChange }: MonthPickerProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const sheet = useOverlay();
  const monthClass = useIsNarrow() ? 'w-1/2' : 'w-[33.3%]';
  const wholeYear: Period = { ...period, kind: 'year' };
  const months = splitIntoMonths(wholeYear).filter((month) => hasStarted(month, now));

  function getLabel(option: Period): string {
    return option.kind === 'month' ? formatMonthName(option) : t('history.allMonths');
  }

  function selectOption(option: Period): void {
    sheet.close();
    onChange(option);
  }

  return (
    <>
      <SelectButton fieldName={t('history.month')} value={getLabel(period)} onPress={sheet.open} />
      <Sheet {...sheet.props} title={t('history.yearLabel', { year: period.year })}>
        <View role="radiogroup" className="-m-[3px] flex-row flex-wrap">
          {[wholeYear, ...months].map((option) => (
            <View key={getLabel(option)} className={option === wholeYear ? 'w-full' : monthClass}>
              <Chip
                shape="block"
                label={getLabel(option)}
                isSelected={getLabel(option) === getLabel(period)}
                onPress={() => selectOption(option)}
              />
            </View>
          ))}
        </View>
      </Sheet>
    </>
  );
}
