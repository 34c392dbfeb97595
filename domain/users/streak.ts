import { daysInWeek } from 'date-fns/constants';
import { listCountedKeys } from '../counts';
import { getJstDate, getWeekStart, shiftDate } from '../time/calendar';
import type { Statistics } from './statistics';

export type WeeklyCounts = Pick<Statistics, 'postCountByWeek'>;

/** A shorter streak is not shown. */
export const MIN_SHOWN_STREAK = 2;

/** Returns the Monday of the JST week that is `weekOffset` weeks before the week of `now`. */
export function getPastWeekStart(now: Date, weekOffset: number): string {
  return getWeekStart(shiftDate(getJstDate(now), -weekOffset * daysInWeek));
}

/** Maps each active week to the length of the streak that ends with it. */
function getStreakLengths(statistics: WeeklyCounts): Map<string, number> {
  const lengths = new Map<string, number>();
  for (const weekStart of listCountedKeys(statistics.postCountByWeek)) {
    lengths.set(weekStart, (lengths.get(shiftDate(weekStart, -daysInWeek)) ?? 0) + 1);
  }
  return lengths;
}

/** Counts consecutive active weeks. The week of `now` cannot break the streak before it ends. */
export function calculateCurrentStreak(statistics: WeeklyCounts, now: Date): number {
  const lengths = getStreakLengths(statistics);
  return lengths.get(getPastWeekStart(now, 0)) ?? lengths.get(getPastWeekStart(now, 1)) ?? 0;
}

export function calculateLongestStreak(statistics: WeeklyCounts): number {
  return Math.max(0, ...getStreakLengths(statistics).values());
}
