import {
  DateTimePickerAndroid,
  type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { formatLocalTime, parseLocalTime } from '@/domain/time/timeOfDay';
import { buildPickerOptions } from './buildPickerOptions';
import type { DatePickerProps, TimePickerProps } from './pickerProps';

export function AndroidDatePicker(props: DatePickerProps): null {
  useSystemDialog(props.isVisible, { ...buildPickerOptions(props), mode: 'date' });
  return null;
}

export function AndroidTimePicker({ isVisible, time, onSelect, onClose }: TimePickerProps): null {
  useSystemDialog(isVisible, {
    mode: 'time',
    is24Hour: true,
    value: parseLocalTime(time),
    onDismiss: onClose,
    onValueChange: (_event, instant) => {
      onClose();
      onSelect(formatLocalTime(instant));
    },
  });
  return null;
}

/** Opens the system's dialog once. The library's component resets the selection on each render. */
function useSystemDialog(isVisible: boolean, options: AndroidNativeProps): void {
  const openDialog = useEffectEvent(() => DateTimePickerAndroid.open(options));

  useEffect(() => {
    if (!isVisible) return undefined;
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(options.mode);
  }, [isVisible, options.mode]);
}
