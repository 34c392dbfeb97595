import { ApiError } from '@/domain/api/errors';
import { COMMENTS, deleteCommentContract } from '@/domain/comments/comment';
import { requireActiveUser } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { readDocument, runTransaction } from '../runtime/database';
import { saveComments } from './saveComments';

export const deleteComment = defineCallable({
  contract: deleteCommentContract,
  checkAccess: requireActiveUser,
  dailyLimit: 500,
  handle: ({ services, caller, input: { commentId }, markAsRetry }) =>
    runTransaction(services, async (transaction) => {
      const comment = await readDocument(services, transaction, COMMENTS, commentId);
      if (!comment) {
        throw new ApiError('comment-unavailable', `commentId (${commentId}) does not exist`);
      }
      if (caller.id !== comment.authorId && caller.id !== comment.postAuthorId) {
        throw new ApiError(
          'permission-denied',
          `commentId (${commentId}) and its post have other authors`,
        );
      }
      if (comment.status === 'deleted') markAsRetry();
      await saveComments(services, transaction, [comment], () => ({ status: 'deleted' }));
    }),
});
