import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Activity } from '@/domain/history/activity';
import { buildCalendarWeeks, type CalendarDay } from '@/domain/history/calendarWeeks';
import type { Period } from '@/domain/history/period';
import type { Category } from '@/domain/posts/categories';
import { getJstDate } from '@/domain/time/calendar';
import { CategorySymbol } from '@/shared/components/CategorySymbol';
import { FontScaleLimit } from '@/shared/components/ui/FontScaleLimit';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { formatDate } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { MAX_TILE_FONT_SCALE, type ColorToken } from '@/shared/theme/tokens';
import { useCategoryColors } from '@/shared/theme/useCategoryColors';
import { useNow } from '@/shared/time/useNow';

/** By the index in a Monday-start week: Saturday is blue and Sunday red. */
const WEEKEND_COLORS: Record<number, ColorToken> = { 5: 'secondary', 6: 'danger' };
const MAX_SYMBOL_COUNT = 2;

interface MonthCalendarProps {
  month: Period;
  activities: Activity[];
  selectedDate: string | null;
  /** Pressing the selected day passes `null`. */
  onSelectDate: (date: string | null) => void;
}

export function MonthCalendar(props: MonthCalendarProps): ReactNode {
  const { month, activities, selectedDate, onSelectDate } = props;
  const today = getJstDate(useNow());
  const weeks = buildCalendarWeeks(month, activities);

  function renderDay(day: CalendarDay, weekdayIndex: number): ReactNode {
    const [latestActivity] = day.activities;
    if (latestActivity) {
      return (
        <ActiveDay
          day={day}
          category={latestActivity.category}
          color={WEEKEND_COLORS[weekdayIndex] ?? 'text'}
          isSelected={day.date === selectedDate}
          onPress={() => onSelectDate(day.date === selectedDate ? null : day.date)}
        />
      );
    }
    return (
      <View aria-hidden className="m-0.5 grow items-center pt-0.5">
        {day.date === today && (
          <View className="absolute inset-0 rounded-xl border-[1.5px] border-dashed border-primary" />
        )}
        <Typography variant="caption" color={WEEKEND_COLORS[weekdayIndex] ?? 'text-muted'}>
          {day.dayOfMonth}
        </Typography>
      </View>
    );
  }

  return (
    <FontScaleLimit value={MAX_TILE_FONT_SCALE}>
      <View className="px-1.5 pb-2">
        <View aria-hidden className="flex-row pb-1.5">
          {weeks[0]?.map(({ date }, weekdayIndex) => (
            <Typography
              key={date}
              variant="label"
              color={WEEKEND_COLORS[weekdayIndex] ?? 'text-muted'}
              className="flex-1 text-center"
            >
              {formatDate(date, { weekday: 'narrow' })}
            </Typography>
          ))}
        </View>
        {weeks.map((week, weekIndex) => (
          <View key={weekIndex} className="flex-row">
            {week.map((day, weekdayIndex) => (
              <View key={day.date} className="min-h-[51px] flex-1">
                {day.isInMonth && renderDay(day, weekdayIndex)}
              </View>
            ))}
          </View>
        ))}
      </View>
    </FontScaleLimit>
  );
}

interface ActiveDayProps {
  day: CalendarDay;
  /** Selects the tint. */
  category: Category;
  color: ColorToken;
  isSelected: boolean;
  onPress: () => void;
}

/** The date above the symbols of the day's latest activities. It shows no other number. */
function ActiveDay({ day, category, color, isSelected, onPress }: ActiveDayProps): ReactNode {
  const { t } = useTranslation();
  const { background } = useCategoryColors(category);
  const count = day.activities.length;
  const name = formatDate(day.date, { month: 'long', day: 'numeric' });

  return (
    <Touchable
      aria-label={`${name}, ${t('history.activityCount', { count })}`}
      aria-selected={isSelected}
      onPress={onPress}
      className="grow p-0.5"
    >
      <View
        className="grow items-center rounded-xl pb-[3px] pt-0.5"
        style={{ backgroundColor: background }}
      >
        {isSelected && (
          <View className="absolute -inset-px rounded-[13px] border-2 border-primary" />
        )}
        <Typography variant="caption" color={color}>
          {day.dayOfMonth}
        </Typography>
        <View className="h-6 flex-row items-center">
          {day.activities.slice(0, MAX_SYMBOL_COUNT).map((activity) => (
            <CategorySymbol
              key={activity.id}
              category={activity.category}
              size={count > 1 ? 19 : 24}
            />
          ))}
        </View>
      </View>
    </Touchable>
  );
}
