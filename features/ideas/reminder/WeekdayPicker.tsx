import type { ReactNode } from 'react';
import { View } from 'react-native';
import { listWeekDates } from '@/domain/habits/activeDays';
import { Chip } from '@/shared/components/ui/Chip';
import { formatDate } from '@/shared/i18n/format';

// Any week gives the weekdays' names.
const WEEK_DATES = listWeekDates('2024-01-01');

interface WeekdayPickerProps {
  /** 1 is Monday and 7 is Sunday. At least one stays selected. */
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactNode {
  function toggleWeekday(weekday: number): void {
    if (!weekdays.includes(weekday)) onChange([...weekdays, weekday]);
    else if (weekdays.length > 1) onChange(weekdays.filter((other) => other !== weekday));
  }

  return (
    <View className="-mx-[3px] flex-row justify-center">
      {WEEK_DATES.map((date, index) => (
        <View key={date} className="min-w-11 flex-1">
          <Chip
            role="checkbox"
            shape="block"
            label={formatDate(date, { weekday: 'narrow' })}
            accessibilityLabel={formatDate(date, { weekday: 'long' })}
            isSelected={weekdays.includes(index + 1)}
            onPress={() => toggleWeekday(index + 1)}
          />
        </View>
      ))}
    </View>
  );
}
