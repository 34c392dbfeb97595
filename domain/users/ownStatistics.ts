import { z } from 'zod';
import { countsSchema, diffCounts, type Counts } from '../counts';
import { defineCollection } from '../documents';
import type { Post } from '../posts/post';
import { getWeekStart } from '../time/calendar';

const monthStatisticsSchema = z.object({
  postCount: z.int(),
  minutes: z.int(),
  postCountByCategory: countsSchema,
});

/**
 * Totals over a user's visible and private posts, by `activityDate`. Only the user reads them.
 * No key is ever removed, so a count can be 0.
 */
export const ownStatisticsSchema = z.object({
  postCount: z.int().default(0),
  minutes: z.int().default(0),
  postCountByDay: countsSchema.default({}),
  /** Keyed by the week's Monday. */
  postCountByWeek: countsSchema.default({}),
  /** Keyed by `YYYY-MM`. */
  months: z.record(z.string(), monthStatisticsSchema).default({}),
  /** The minutes of the user's one post about each event, keyed by getEventKey. */
  postedMinutesByEvent: countsSchema.default({}),
  /** Keyed by getEventKey. */
  confirmedMinutesByEvent: countsSchema.default({}),
});
export type OwnStatistics = z.infer<typeof ownStatisticsSchema>;

/** The document id is the uid. */
export const OWN_STATISTICS = defineCollection('ownStatistics', ownStatisticsSchema);

export function isCountedForOwner({ status }: Pick<Post, 'status'>): boolean {
  return status === 'visible' || status === 'private';
}

/** A post on another date than its event's is another activity. */
export function getEventKey(eventId: string, activityDate: string): string {
  return `${activityDate}_${eventId}`;
}

/** Adds the confirmed time that no post covers, so that the result equals the sum of History. */
export function calculateTotalMinutes(statistics: OwnStatistics): number {
  const { minutes, postedMinutesByEvent, confirmedMinutesByEvent } = statistics;
  return diffCounts(postedMinutesByEvent, confirmedMinutesByEvent).reduce(
    (sum, [, difference]) => sum + Math.max(0, difference),
    minutes,
  );
}

/** Calculates the totals from all of one user's posts. savePost maintains them by increments. */
export function buildOwnStatistics(posts: Post[]): OwnStatistics {
  const statistics = ownStatisticsSchema.parse({});
  for (const { activityDate, category, minutes } of posts.filter(isCountedForOwner)) {
    const month = (statistics.months[activityDate.slice(0, 7)] ??= {
      postCount: 0,
      minutes: 0,
      postCountByCategory: {},
    });
    for (const totals of [statistics, month]) {
      totals.postCount += 1;
      totals.minutes += minutes;
    }
    incrementCount(month.postCountByCategory, category);
    incrementCount(statistics.postCountByDay, activityDate);
    incrementCount(statistics.postCountByWeek, getWeekStart(activityDate));
  }
  return statistics;
}

function incrementCount(counts: Counts, key: string): void {
  counts[key] = (counts[key] ?? 0) + 1;
}
