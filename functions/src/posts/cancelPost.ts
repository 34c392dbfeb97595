import { POSTS } from '@/domain/posts/post';
import { cancelPostContract } from '@/domain/posts/postInput';
import { addDays } from 'date-fns/addDays';
import { requireProfile } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { readDocument, runTransaction } from '../runtime/database';
import { getCancellationReference } from './cancellations';

/** Stops a createPost request that timed out from publishing later, or reports that it has. */
export const cancelPost = defineCallable({
  contract: cancelPostContract,
  checkAccess: requireProfile,
  dailyLimit: 200,
  handle: ({ services, caller, input: { postId }, markAsRetry }) =>
    runTransaction(services, async (transaction) => {
      const post = await readDocument(services, transaction, POSTS, postId);
      if (post?.authorId === caller.id) return { isPublished: true };

      const cancellation = getCancellationReference(services, caller.id, postId);
      if ((await transaction.get(cancellation)).exists) markAsRetry();
      transaction.set(
        cancellation,
        { userId: caller.id, expiresAt: addDays(services.getNow(), 1) },
        { merge: true },
      );
      return { isPublished: false };
    }),
});
