import { z } from 'zod';
import { countsSchema } from '../counts';
import type { CollectionDefinition } from '../documents';
import type { Post } from '../posts/post';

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
});
export type OwnStatistics = z.infer<typeof ownStatisticsSchema>;

/** The document id is the uid. */
export const OWN_STATISTICS: CollectionDefinition<OwnStatistics> = {
  path: 'ownStatistics',
  schema: ownStatisticsSchema,
};

export function isCountedForOwner({ status }: Pick<Post, 'status'>): boolean {
  return status === 'visible' || status === 'private';
}
