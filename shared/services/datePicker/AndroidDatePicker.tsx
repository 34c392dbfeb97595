import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { buildPickerOptions } from './buildPickerOptions';
import type { DatePickerProps } from './datePickerProps';

/** Opens the system's dialog once. The library's component resets the selection on each render. */
export function AndroidDatePicker(props: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() => DateTimePickerAndroid.open(buildPickerOptions(props)));

  useEffect(() => {
    if (!props.isVisible) return undefined;
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [props.isVisible]);

  return null;
}
