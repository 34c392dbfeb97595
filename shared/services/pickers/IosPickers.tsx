import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatLocalTime, parseLocalTime } from '@/domain/time/timeOfDay';
import { Button } from '@/shared/components/ui/Button';
import { Sheet } from '@/shared/components/ui/Sheet';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useTheme } from '@/shared/theme/useTheme';
import { buildPickerOptions } from './buildPickerOptions';
import type { DatePickerProps, TimePickerProps } from './pickerProps';

export function IosDatePicker(props: DatePickerProps): ReactNode {
  const { i18n } = useTranslation();
  const { scheme, colors } = useTheme();

  return (
    <Sheet isVisible={props.isVisible} title={props.title} onClose={props.onClose}>
      <View className="items-center">
        <DateTimePicker
          {...buildPickerOptions(props)}
          display="inline"
          locale={i18n.language}
          accentColor={colors.primary}
          themeVariant={scheme}
        />
      </View>
    </Sheet>
  );
}

export function IosTimePicker(props: TimePickerProps): ReactNode {
  return (
    <Sheet isVisible={props.isVisible} title={props.title} onClose={props.onClose}>
      <TimeSpinner {...props} />
    </Sheet>
  );
}

/** The spinner reports each turn of a wheel, so a button confirms the selection. */
function TimeSpinner({ time, onSelect, onClose }: TimePickerProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { scheme } = useTheme();
  const [instant, setInstant] = useState(parseLocalTime(time));

  function confirmTime(): void {
    onClose();
    onSelect(formatLocalTime(instant));
  }

  return (
    <>
      <View className="items-center">
        <DateTimePicker
          mode="time"
          display="spinner"
          value={instant}
          onValueChange={(_event, value) => setInstant(value)}
          locale={i18n.language}
          themeVariant={scheme}
        />
      </View>
      <Button label={t('ui.done')} onPress={confirmTime} />
    </>
  );
}
