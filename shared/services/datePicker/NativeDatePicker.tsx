import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { formatLocalDate } from '@/domain/time/calendar';
import { Sheet } from '@/shared/components/ui/Sheet';
import { useTheme } from '@/shared/theme/useTheme';
import type { DatePickerProps } from './datePickerProps';

export function NativeDatePicker(props: DatePickerProps): ReactNode {
  const { isVisible, title, date, range, onSelect, onClose } = props;
  const { i18n } = useTranslation();
  const { scheme, colors } = useTheme();

  // The picker works in the device's time zone, so dates go in and out as local midnights.
  const pickerProps = {
    value: parseISO(date),
    minimumDate: parseISO(range.firstDate),
    maximumDate: parseISO(range.lastDate),
    onDismiss: onClose,
    onValueChange: (_event: unknown, localDate: Date) => {
      onClose();
      onSelect(formatLocalDate(localDate));
    },
  };

  // Android's picker is a dialog of its own, which opens when it mounts.
  if (Platform.OS === 'android') return isVisible && <DateTimePicker {...pickerProps} />;

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <View className="items-center">
        <DateTimePicker
          {...pickerProps}
          display="inline"
          locale={i18n.language}
          accentColor={colors.primary}
          themeVariant={scheme}
        />
      </View>
    </Sheet>
  );
}
