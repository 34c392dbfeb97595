import { z } from 'zod';
import type { CollectionDefinition } from '../documents';
import { getJstDate } from '../time/calendar';

/** A user's publications on the JST date of their latest post. Deleting does not lower it. */
const dailyPostCountSchema = z.object({ date: z.string(), postCount: z.int() });
export type DailyPostCount = z.infer<typeof dailyPostCountSchema>;

export const DAILY_POST_COUNTS: CollectionDefinition<DailyPostCount> = {
  path: 'dailyPostCounts',
  schema: dailyPostCountSchema,
};

export function getPublishedTodayCount(latest: DailyPostCount | undefined, now: Date): number {
  return latest?.date === getJstDate(now) ? latest.postCount : 0;
}
