import { isDateInRange } from '@/domain/posts/activityDate';
import { shiftDate } from '@/domain/time/calendar';
import { OptionSheet } from '@/shared/components/ui/OptionSheet';
import { formatDate } from '@/shared/i18n/format';
import type { DatePickerProps } from '@/shared/services/pickers/pickerProps';
import type { ReactNode } from 'react';

const MAX_DISTANCE_DAYS = 366;

/** Lists the allowed dates within a year of `date`, where the native picker cannot run. */
export function ListDatePicker({ date, range, ...sheetProps }: DatePickerProps): ReactNode {
  const options = Array.from({ length: 2 * MAX_DISTANCE_DAYS + 1 }, (_, index) =>
    shiftDate(date, MAX_DISTANCE_DAYS - index),
  )
    .filter((value) => isDateInRange(value, range))
    .map((value) => ({ value, label: formatDate(value, { dateStyle: 'full' }) }));
  return <OptionSheet {...sheetProps} options={options} selectedValue={date} />;
}
