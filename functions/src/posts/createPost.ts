import { ApiError } from '@/domain/api/errors';
import { calculatePostAward } from '@/domain/points/activityPoints';
import { isQueuedTooLong } from '@/domain/posts/activityDate';
import { buildNewPost, POSTS, type Post } from '@/domain/posts/post';
import { createPostContract } from '@/domain/posts/postInput';
import type { User } from '@/domain/users/user';
import { min } from 'date-fns/min';
import type { Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { readEventLink } from '../events/postEventFields';
import { attachUploads } from '../media/attachUploads';
import { readAuthorVisibility } from '../moderation/readAuthorVisibility';
import { requireActiveUser } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { getCollection, readDocument, runTransaction } from '../runtime/database';
import type { ServerServices } from '../runtime/services';
import { assertNoBlockedTerm } from '../safety/assertNoBlockedTerm';
import { pruneStatistics } from '../users/statistics';
import { applyPostEdit } from './applyPostEdit';
import { assertActivityDate } from './assertActivityDate';
import { getCancellationReference } from './cancellations';
import { readDailySlot } from './readDailySlot';
import { savePost } from './savePost';

interface PostRequest {
  services: ServerServices;
  transaction: Transaction;
  author: User;
  input: z.output<typeof createPostContract.input>;
  markAsRetry: () => void;
}

export const createPost = defineCallable({
  contract: createPostContract,
  checkAccess: requireActiveUser,
  dailyLimit: 50,
  handle: async ({ services, caller: author, input, markAsRetry }) => {
    // Other members read the statistics, so a private post must not change them.
    if (input.audience === 'public') await pruneStatistics(services, author.id);

    return runTransaction(services, async (transaction) => {
      const existingPost = await readDocument(services, transaction, POSTS, input.id);
      const request = { services, transaction, author, input, markAsRetry };
      const post = await (existingPost
        ? replayRequest(request, existingPost)
        : publishPost(request));
      return { pointsAwarded: post.audience === 'public' ? post.pointsAwarded : 0 };
    });
  },
});

async function publishPost({ services, transaction, author, input }: PostRequest): Promise<Post> {
  const cancellation = await transaction.get(
    getCancellationReference(services, author.id, input.id),
  );
  if (cancellation.exists) throw new ApiError('post-unavailable', `id (${input.id}) is cancelled`);

  const isPublic = input.audience === 'public';
  const visibility = isPublic && (await readAuthorVisibility(services, transaction, author));
  const now = services.getNow();
  const composedAt = resolveComposedAt(input.composedAt, now);
  assertActivityDate(input.activityDate, composedAt);
  if (isPublic) await assertNoBlockedTerm(services, input.text, input.place?.label);
  const dailySlot = isPublic
    ? await readDailySlot(services, transaction, { author, composedAt })
    : null;
  const eventLink = await readEventLink(services, transaction, { ...input, authorId: author.id });
  await attachUploads(services, transaction, {
    ownerId: author.id,
    target: { type: 'post', id: input.id },
    urls: input.photoUrls,
  });

  const post = buildNewPost({
    ...input,
    ...eventLink,
    authorId: author.id,
    composedAt,
    createdAt: now,
    pointsAwarded: dailySlot ? calculatePostAward(input.minutes, dailySlot.usedCount) : 0,
  });
  savePost(services, transaction, { author, after: { ...post, ...visibility } });
  dailySlot?.consume();
  return post;
}

/** Handles a request for a published `post`. Whatever their order, the highest revision wins. */
async function replayRequest(request: PostRequest, post: Post): Promise<Post> {
  const { services, transaction, author, input } = request;
  const { outboxRevision } = input;
  if (post.authorId !== author.id)
    throw new ApiError('id-conflict', `id (${input.id}) has another author`);
  if (outboxRevision <= post.outboxRevision) {
    request.markAsRetry();
    return post;
  }

  const editedPost = await applyPostEdit(services, transaction, { author, post, content: input });
  transaction.update(getCollection(services, POSTS).doc(post.id), { outboxRevision });
  return editedPost;
}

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
