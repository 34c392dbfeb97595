import { parseISO } from 'date-fns/parseISO';
import { formatLocalDate } from '@/domain/time/calendar';
import type { DatePickerProps } from './pickerProps';

interface PickerOptions {
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  onDismiss: () => void;
  onValueChange: (event: unknown, localDate: Date) => void;
}

/** The picker works in the device's time zone, so dates go in and out as local midnights. */
export function buildPickerOptions({
  date,
  range,
  onSelect,
  onClose,
}: DatePickerProps): PickerOptions {
  return {
    value: parseISO(date),
    minimumDate: parseISO(range.firstDate),
    maximumDate: parseISO(range.lastDate),
    onDismiss: onClose,
    onValueChange: (_event, localDate) => {
      onClose();
      onSelect(formatLocalDate(localDate));
    },
  };
}
