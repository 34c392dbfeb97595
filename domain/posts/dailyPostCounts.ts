import { z } from 'zod';
import { defineCollection } from '../documents';
import { getJstDayStart } from '../time/calendar';
import { isQueuedTooLong } from './activityDate';

/** A user's publications by JST date of composition. Deleting a post does not lower a count. */
const dailyPostCountSchema = z.object({
  /** The latest date that has a post. */
  date: z.string(),
  postCount: z.int(),
  /** The counts of the earlier dates for which a queued post can still arrive. */
  earlierCounts: z.record(z.string(), z.int()).default({}),
});
export type DailyPostCount = z.infer<typeof dailyPostCountSchema>;

export const DAILY_POST_COUNTS = defineCollection('dailyPostCounts', dailyPostCountSchema);

export function getPostCount(counts: DailyPostCount | undefined, date: string): number {
  return getCountsByDate(counts)[date] ?? 0;
}

export function incrementPostCount(
  counts: DailyPostCount | undefined,
  date: string,
): DailyPostCount {
  const latestDate = counts && counts.date > date ? counts.date : date;
  const { [latestDate]: postCount = 0, ...otherCounts } = {
    ...getCountsByDate(counts),
    [date]: getPostCount(counts, date) + 1,
  };
  const recentEntries = Object.entries(otherCounts).filter(
    ([otherDate]) => !isQueuedTooLong(getJstDayStart(otherDate), getJstDayStart(latestDate)),
  );
  return { date: latestDate, postCount, earlierCounts: Object.fromEntries(recentEntries) };
}

function getCountsByDate(counts: DailyPostCount | undefined): Record<string, number> {
  return counts ? { ...counts.earlierCounts, [counts.date]: counts.postCount } : {};
}
