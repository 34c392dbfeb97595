import { daysInWeek } from 'date-fns/constants';
import { listCountedKeys } from '../counts';
import { getWeekStart, shiftDate } from '../time/calendar';
import type { OwnStatistics } from '../users/ownStatistics';
import { calculateCurrentStreak } from '../users/streak';

/** Returns each date that has a deed once, in ascending order. `unsentDates` are the outbox's. */
export function listActiveDates(
  { postCountByDay }: Pick<OwnStatistics, 'postCountByDay'>,
  unsentDates: string[] = [],
): string[] {
  return [...new Set([...listCountedKeys(postCountByDay), ...unsentDates])].sort();
}

/** Returns the dates of the week that contains `date`, from Monday. */
export function listWeekDates(date: string): string[] {
  const weekStart = getWeekStart(date);
  return Array.from({ length: daysInWeek }, (_, index) => shiftDate(weekStart, index));
}

/** Counts consecutive active weeks, as they will be once `unsentDates` are published. */
export function calculateOwnStreak(
  { postCountByWeek }: Pick<OwnStatistics, 'postCountByWeek'>,
  unsentDates: string[],
  now: Date,
): number {
  const unsentWeeks = Object.fromEntries(unsentDates.map((date) => [getWeekStart(date), 1]));
  return calculateCurrentStreak({ postCountByWeek: { ...postCountByWeek, ...unsentWeeks } }, now);
}
