import { useMemo } from 'react';
import { calculateOwnStreak, listActiveDates } from '@/domain/habits/activeDays';
import { getJstDate } from '@/domain/time/calendar';
import { useUnsentPosts } from '@/features/composer/outbox/useUnsentPosts';
import { useOwnStatistics } from '@/features/users/hooks/useOwnStatistics';
import { useNow } from '@/shared/time/useNow';

const EMPTY_STATISTICS = { postCountByDay: {}, postCountByWeek: {} };

export interface OwnActivity {
  /** The JST date. */
  today: string;
  activeDates: string[];
  streakWeekCount: number;
  /** `false` while the account's statistics are unknown, so that `activeDates` is incomplete. */
  isLoaded: boolean;
}

/** Returns the days on which the account has a deed. Queued posts count, so it is correct offline. */
export function useOwnActivity(): OwnActivity {
  const now = useNow();
  const { data: statistics = EMPTY_STATISTICS } = useOwnStatistics();
  const unsentPosts = useUnsentPosts();
  const unsentDates = useMemo(
    () =>
      unsentPosts.filter((post) => !post.permanentError).map((post) => post.content.activityDate),
    [unsentPosts],
  );
  return {
    today: getJstDate(now),
    activeDates: useMemo(() => listActiveDates(statistics, unsentDates), [statistics, unsentDates]),
    streakWeekCount: calculateOwnStreak(statistics, unsentDates, now),
    isLoaded: statistics !== EMPTY_STATISTICS,
  };
}
