import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { formatLocalTime, parseLocalTime } from '@/domain/time/timeOfDay';
import type { TimePickerProps } from './timePickerProps';

export function AndroidTimePicker({
  isVisible,
  time,
  onSelect,
  onClose,
}: TimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      value: parseLocalTime(time),
      onDismiss: onClose,
      onValueChange: (_event, instant) => {
        onClose();
        onSelect(formatLocalTime(instant));
      },
    }),
  );

  useEffect(() => {
    if (!isVisible) return undefined;
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, [isVisible]);

  return null;
}
