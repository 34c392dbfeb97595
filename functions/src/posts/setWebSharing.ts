import { ApiError } from '@/domain/api/errors';
import { POSTS } from '@/domain/posts/post';
import { setWebSharingContract } from '@/domain/posts/webSharing';
import { requireActiveUser } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { getCollection, runTransaction } from '../runtime/database';

export const setWebSharing = defineCallable({
  contract: setWebSharingContract,
  checkAccess: requireActiveUser,
  dailyLimit: 500,
  getConflictKey: ({ postId }) => `webSharing/${postId}`,
  handle: ({ services, caller, input: { postId, isShared }, markAsRetry }) =>
    runTransaction(services, async (transaction) => {
      const reference = getCollection(services, POSTS).doc(postId);
      const post = (await transaction.get(reference)).data();
      if (post?.authorId !== caller.id) {
        throw new ApiError('permission-denied', `postId (${postId}) is not a post of the caller`);
      }
      if (post.isSharedOnWeb === isShared) return markAsRetry();
      if (isShared && post.status !== 'visible') {
        throw new ApiError('post-unavailable', `postId (${postId}) is not a visible post`);
      }
      transaction.update(reference, { isSharedOnWeb: isShared });
    }),
});
