import { z } from 'zod';
import { countsSchema } from '../counts';
import type { CollectionDefinition } from '../documents';
import { getJstDate, shiftDate } from '../time/calendar';

const WINDOW_DAY_COUNT = 90;

// Each count is created by its first increment.
const countSchema = z.int().default(0);

const dayStatisticsSchema = z.object({
  postCount: countSchema,
  promptPostCount: countSchema,
  minutes: countSchema,
  likeCount: countSchema,
});

/** Totals over a user's visible posts. Dates are the posts' `activityDate`. */
export const statisticsSchema = z.object({
  postCount: countSchema,
  minutes: countSchema,
  likeCount: countSchema,
  tipCount: countSchema,
  postCountByCategory: countsSchema.default({}),
  /** Keyed by the week's Monday. */
  postCountByWeek: countsSchema.default({}),
  /** Exact from getWindowStart onward. Earlier entries are stale and wait for removal. */
  days: z.record(z.string(), dayStatisticsSchema).default({}),
});
export type Statistics = z.infer<typeof statisticsSchema>;

export const STATISTICS: CollectionDefinition<Statistics> = {
  path: 'statistics',
  schema: statisticsSchema,
};

/** Returns the first of the 90 JST dates that end with `now`. */
export function getWindowStart(now: Date): string {
  return shiftDate(getJstDate(now), 1 - WINDOW_DAY_COUNT);
}
