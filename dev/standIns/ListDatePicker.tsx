import { formatLocalDate } from '@/domain/time/calendar';
import { OptionSheet } from '@/shared/components/ui/OptionSheet';
import { formatDate } from '@/shared/i18n/format';
import type { DatePickerProps } from '@/shared/services/datePicker/datePickerProps';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';

/** Lists the allowed dates, where the native picker cannot run. */
export function ListDatePicker({ date, range, ...sheetProps }: DatePickerProps): ReactNode {
  const options = eachDayOfInterval({
    start: parseISO(range.lastDate),
    end: parseISO(range.firstDate),
  })
    .map(formatLocalDate)
    .map((value) => ({ value, label: formatDate(value, { dateStyle: 'full' }) }));
  return <OptionSheet {...sheetProps} options={options} selectedValue={date} />;
}
