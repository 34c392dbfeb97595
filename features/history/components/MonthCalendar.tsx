import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { buildCalendarWeeks, type CalendarDay } from '@/domain/history/calendarWeeks';
import type { Period } from '@/domain/history/period';
import type { Post } from '@/domain/posts/post';
import { Icon } from '@/shared/components/ui/Icon';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { formatDate } from '@/shared/i18n/format';
import { CATEGORY_STYLES } from '@/shared/theme/categoryStyles';
import { MAX_TILE_FONT_SCALE } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';

interface MonthCalendarProps {
  month: Period;
  posts: Post[];
  selectedDate: string | null;
  /** Pressing the selected day passes `null`. */
  onSelectDate: (date: string | null) => void;
}

export function MonthCalendar({
  month,
  posts,
  selectedDate,
  onSelectDate,
}: MonthCalendarProps): ReactNode {
  const weeks = buildCalendarWeeks(month, posts);
  return (
    <View className="px-1.5 pb-2">
      <View aria-hidden className="flex-row pb-1.5">
        {weeks[0]?.map(({ date }) => (
          <Typography
            key={date}
            variant="small"
            color="text-muted"
            maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
            className="flex-1 text-center"
          >
            {formatDate(date, { weekday: 'narrow' })}
          </Typography>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {week.map((day) => (
            <View key={day.date} className="h-11 flex-1 justify-center">
              {day.isInMonth && (
                <DayCell
                  day={day}
                  isSelected={day.date === selectedDate}
                  onPress={() => onSelectDate(day.date === selectedDate ? null : day.date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

interface DayCellProps {
  day: CalendarDay;
  isSelected: boolean;
  onPress: () => void;
}

function DayCell({
  day: { date, dayOfMonth, posts },
  isSelected,
  onPress,
}: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const [latestPost] = posts;
  if (!latestPost) {
    return (
      <Typography
        aria-hidden
        variant="caption"
        color="text-muted"
        maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
        className="text-center"
      >
        {dayOfMonth}
      </Typography>
    );
  }

  const style = CATEGORY_STYLES[latestPost.category];
  const { foreground, background } = style[scheme];
  const [color, backgroundColor] = isSelected ? [background, foreground] : [foreground, background];
  const label = formatDate(date, { month: 'long', day: 'numeric' });
  return (
    <Touchable
      aria-label={`${label}, ${t('history.activityCount', { count: posts.length })}`}
      aria-selected={isSelected}
      onPress={onPress}
      className="flex-1 px-0.5 py-[3px]"
    >
      <View
        className="flex-1 flex-row items-center justify-center gap-0.5 rounded-[11px]"
        style={{ backgroundColor }}
      >
        <Icon name={style.icon} size={17} color={color} />
        {posts.length > 1 && (
          <Typography variant="tiny" color={color} allowFontScaling={false}>
            {posts.length}
          </Typography>
        )}
      </View>
    </Touchable>
  );
}
