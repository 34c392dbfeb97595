import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from '@/shared/components/ui/Sheet';
import { useTheme } from '@/shared/theme/useTheme';
import { buildPickerOptions } from './buildPickerOptions';
import type { DatePickerProps } from './datePickerProps';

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
