import type { ReactNode } from 'react';
import { View } from 'react-native';
import { listWeekDates } from '@/domain/habits/activeDays';
import { MIN_SHOWN_STREAK } from '@/domain/users/streak';
import { Logo } from '@/shared/components/brand/Logo';
import { FontScaleLimit } from '@/shared/components/ui/FontScaleLimit';
import { Tag } from '@/shared/components/ui/Tag';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { formatDate } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { BLOSSOM_COLOR, MAX_BAR_FONT_SCALE } from '@/shared/theme/tokens';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';
import type { OwnActivity } from './useOwnActivity';

/** A blossom for each day of this week that has a deed, and the streak. It opens Ideas. */
export function WeekRow({ today, activeDates, streakWeekCount, isLoaded }: OwnActivity): ReactNode {
  const { t } = useTranslation();
  const dates = listWeekDates(today);
  const activeWeekDates = dates.filter((date) => isLoaded && activeDates.includes(date));
  const hasStreak = streakWeekCount >= MIN_SHOWN_STREAK;
  const labels = [
    isLoaded && t('ideas.weekSummary', { count: activeWeekDates.length }),
    ...activeWeekDates.map((date) => formatDate(date, { weekday: 'long' })),
    hasStreak && t('ideas.streakLabel', { count: streakWeekCount }),
    t('ideas.title'),
  ];

  return (
    <Touchable
      testID="week-row"
      aria-label={labels.filter(Boolean).join(', ')}
      href="/ideas"
      className="min-h-12 flex-row flex-wrap content-center items-center gap-x-2 gap-y-1.5 px-3.5 py-2"
    >
      <View className="grow flex-row justify-between">
        {dates.map((date) => (
          <DayMark
            key={date}
            date={isLoaded ? date : null}
            isActive={activeWeekDates.includes(date)}
            isToday={date === today}
          />
        ))}
      </View>
      <FontScaleLimit value={MAX_BAR_FONT_SCALE}>
        {hasStreak ? (
          <Tag icon="flame" tone="points" label={t('ideas.streak', { count: streakWeekCount })} />
        ) : (
          <Tag icon="bulb" tone="primary" label={t('ideas.shortTitle')} />
        )}
      </FontScaleLimit>
    </Touchable>
  );
}

/** A `null` date renders a placeholder. */
function DayMark(props: { date: string | null; isActive: boolean; isToday: boolean }): ReactNode {
  const { date, isActive, isToday } = props;
  const size = useIsNarrow() ? 22 : 29;
  if (isActive) return <Logo size={size} color={BLOSSOM_COLOR} />;
  return (
    <View
      className={`items-center justify-center rounded-full ${isToday ? 'border-[1.5px] border-dashed border-primary' : 'bg-surface-muted'}`}
      style={{ width: size, height: size }}
    >
      <Typography
        variant="small"
        color={isToday ? 'primary' : 'text-muted'}
        allowFontScaling={false}
      >
        {date && formatDate(date, { weekday: 'narrow' })}
      </Typography>
    </View>
  );
}
