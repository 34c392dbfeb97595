import { min } from 'date-fns/min';
import { ApiError } from '@/domain/api/errors';
import { calculatePostAward } from '@/domain/points/activityPoints';
import { isQueuedTooLong } from '@/domain/posts/activityDate';
import { DAILY_POST_COUNTS, getPublishedTodayCount } from '@/domain/posts/dailyPostCounts';
import { buildNewPost, POSTS } from '@/domain/posts/post';
import { createPostContract } from '@/domain/posts/postInput';
import { getJstDate } from '@/domain/time/calendar';
import { readAuthorVisibility } from '../moderation/readAuthorVisibility';
import { requireActiveUser } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { getCollection, runTransaction } from '../runtime/database';
import { assertNoBlockedTerm } from '../safety/assertNoBlockedTerm';
import { pruneStatistics } from '../users/statistics';
import { assertActivityDate } from './assertActivityDate';
import { savePost } from './savePost';

export const createPost = defineCallable({
  contract: createPostContract,
  checkAccess: requireActiveUser,
  dailyLimit: 50,
  handle: async ({ services, caller: author, input }) => {
    const postReference = getCollection(services, POSTS).doc(input.id);
    const dailyCountReference = getCollection(services, DAILY_POST_COUNTS).doc(author.id);
    await pruneStatistics(services, author.id);

    return runTransaction(services, async (transaction) => {
      const existingPost = (await transaction.get(postReference)).data();
      if (existingPost?.authorId === author.id)
        return { pointsAwarded: existingPost.pointsAwarded };
      if (existingPost) throw new ApiError('id-conflict', `id (${input.id}) has another author`);

      await assertNoBlockedTerm(services, input.text);
      const dailyCount = (await transaction.get(dailyCountReference)).data();
      const visibility = await readAuthorVisibility(services, transaction, author);
      const now = services.getNow();
      const composedAt = resolveComposedAt(input.composedAt, now);
      assertActivityDate(input.activityDate, composedAt);

      const publishedTodayCount = getPublishedTodayCount(dailyCount, now);
      const pointsAwarded = calculatePostAward(input.minutes, publishedTodayCount);
      const post = buildNewPost({
        ...input,
        authorId: author.id,
        composedAt,
        createdAt: now,
        pointsAwarded,
      });
      savePost(services, transaction, { author, after: { ...post, ...visibility } });
      transaction.set(dailyCountReference, {
        date: getJstDate(now),
        postCount: publishedTodayCount + 1,
      });
      return { pointsAwarded };
    });
  },
});

/** Caps `composedAt` at `now`, because a device's clock may run ahead. */
function resolveComposedAt(composedAt: Date, now: Date): Date {
  const cappedComposedAt = min([composedAt, now]);
  if (isQueuedTooLong(cappedComposedAt, now)) {
    throw new ApiError(
      'queued-post-expired',
      `composedAt (${composedAt.toISOString()}) is too old`,
    );
  }
  return cappedComposedAt;
}
