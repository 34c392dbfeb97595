import { z } from 'zod';
import { countsSchema } from '../counts';
import { defineCollection } from '../documents';
import { getJstDate, shiftDate } from '../time/calendar';

export const WINDOW_DAY_COUNT = 90;

// Each count is created by its first increment.
const countSchema = z.int().default(0);

const dayStatisticsSchema = z.object({
  postCount: countSchema,
  promptPostCount: countSchema,
  minutes: countSchema,
  likeCount: countSchema,
});
type DayStatistics = z.infer<typeof dayStatisticsSchema>;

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
  /** The bin of the like histogram that counts this user; `null` if none does. */
  histogramLikeCount: z.int().nullable().default(null),
});
export type Statistics = z.infer<typeof statisticsSchema>;

export const STATISTICS = defineCollection('statistics', statisticsSchema);

/** Returns the first of the 90 JST dates that end with `now`. */
export function getWindowStart(now: Date): string {
  return shiftDate(getJstDate(now), 1 - WINDOW_DAY_COUNT);
}

/** Sums the days from getWindowStart onward. */
export function sumRecentDays({ days }: Statistics, now: Date): DayStatistics {
  const windowStart = getWindowStart(now);
  const totals = { postCount: 0, promptPostCount: 0, minutes: 0, likeCount: 0 };
  for (const [date, day] of Object.entries(days)) {
    if (date < windowStart) continue;
    totals.postCount += day.postCount;
    totals.promptPostCount += day.promptPostCount;
    totals.minutes += day.minutes;
    totals.likeCount += day.likeCount;
  }
  return totals;
}
