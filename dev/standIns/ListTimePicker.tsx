import { formatLocalTime, parseLocalTime } from '@/domain/time/timeOfDay';
import { OptionSheet } from '@/shared/components/ui/OptionSheet';
import type { TimePickerProps } from '@/shared/services/pickers/pickerProps';
import { eachMinuteOfInterval } from 'date-fns/eachMinuteOfInterval';
import type { ReactNode } from 'react';

const OPTIONS = eachMinuteOfInterval(
  { start: parseLocalTime('00:00'), end: parseLocalTime('23:30') },
  { step: 30 },
)
  .map(formatLocalTime)
  .map((value) => ({ value, label: value }));

/** Lists every half hour, where the native picker cannot run. */
export function ListTimePicker({ time, ...sheetProps }: TimePickerProps): ReactNode {
  return <OptionSheet {...sheetProps} options={OPTIONS} selectedValue={time} />;
}
