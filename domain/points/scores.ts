import { z } from 'zod';
import { instantSchema, type CollectionDefinition } from '../documents';
import { isUserHidden } from '../moderation/visibility';
import type { User } from '../users/user';

export const LEADERBOARDS_PATH = 'leaderboards';
export const ALL_TIME_PERIOD = 'all';

const scoreSchema = z.object({
  userId: z.string(),
  points: z.int(),
  reachedAt: instantSchema,
  prefecture: z.string().nullable(),
  isListed: z.boolean(),
  /** Every write sets this to false, until the score histograms count the new values. */
  isCounted: z.boolean().default(false),
  /** The sort key and the prefecture under which the histograms count the score. */
  countedKey: z.string().nullable().default(null),
  countedPrefecture: z.string().nullable().default(null),
});
export type Score = z.infer<typeof scoreSchema>;

/** `period` is ALL_TIME_PERIOD or a `YYYY-MM` month. */
export function defineScores(period: string): CollectionDefinition<Score> {
  return { path: `${LEADERBOARDS_PATH}/${period}/scores`, schema: scoreSchema };
}

/** Returns the user's fields that a score repeats, because ranking queries filter on them. */
export function getScoreListing(user: User): Pick<Score, 'prefecture' | 'isListed'> {
  return { prefecture: user.prefecture, isListed: user.isRanked && !isUserHidden(user) };
}
