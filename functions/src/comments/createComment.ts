import { ApiError } from '@/domain/api/errors';
import {
  buildNewComment,
  COMMENTS,
  createCommentContract,
  type Comment,
} from '@/domain/comments/comment';
import { POSTS } from '@/domain/posts/post';
import { readAuthorVisibility } from '../moderation/readAuthorVisibility';
import { addNotification } from '../notifications/addNotification';
import { buildCommentNotifications } from '../notifications/commentNotifications';
import { requireActiveUser } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { fetchDocument, getCollection, runTransaction } from '../runtime/database';
import type { ServerServices } from '../runtime/services';
import { assertNoBlockedTerm } from '../safety/assertNoBlockedTerm';
import { assertNotBlocked } from '../safety/assertNotBlocked';
import { assertAccepted } from '../users/assertAccepted';
import { incrementCommentCount } from './saveComments';

export const createComment = defineCallable({
  contract: createCommentContract,
  checkAccess: requireActiveUser,
  dailyLimit: 500,
  handle: ({ services, caller, input: { id, postId, replyTargetId, text }, markAsRetry }) =>
    runTransaction(services, async (transaction) => {
      const reference = getCollection(services, COMMENTS).doc(id);
      const existingComment = (await transaction.get(reference)).data();
      if (existingComment?.authorId === caller.id) {
        markAsRetry();
        return { sortKey: existingComment.sortKey };
      }
      if (existingComment) throw new ApiError('id-conflict', `id (${id}) has another author`);

      const post = await fetchDocument(services, POSTS, postId);
      if (post?.status !== 'visible') {
        throw new ApiError('post-unavailable', `postId (${postId}) is not a visible post`);
      }
      // The lock keeps the comment from committing after syncBlockedComments has run.
      await assertNotBlocked(services, caller.id, post.authorId, transaction);
      if (post.authorId !== caller.id) {
        await assertAccepted(services, post.authorId, 'acceptsComments');
      }
      const replyTarget = await fetchReplyTarget(services, postId, replyTargetId);
      if (replyTarget) await assertNotBlocked(services, caller.id, replyTarget.authorId);
      await assertNoBlockedTerm(services, text);

      const fields = { id, postId, authorId: caller.id, text, createdAt: services.getNow() };
      const comment = buildNewComment({ ...fields, postAuthorId: post.authorId }, replyTarget);
      const visibility = await readAuthorVisibility(services, transaction, caller);
      if (visibility.status === 'hidden') {
        transaction.create(reference, { ...comment, ...visibility });
      } else {
        transaction.create(reference, comment);
        incrementCommentCount(services, transaction, postId, 1);
        for (const notification of buildCommentNotifications(comment, post, replyTarget)) {
          addNotification(services, transaction, notification);
        }
      }
      return { sortKey: comment.sortKey };
    }),
});

async function fetchReplyTarget(
  services: ServerServices,
  postId: string,
  replyTargetId: string | null,
): Promise<Comment | null> {
  if (replyTargetId === null) return null;

  const comment = await fetchDocument(services, COMMENTS, replyTargetId);
  if (comment?.status !== 'visible' || comment.postId !== postId) {
    throw new ApiError(
      'comment-unavailable',
      `replyTargetId (${replyTargetId}) is not a visible comment of postId (${postId})`,
    );
  }
  return comment;
}
