import { COMMENTS } from '@/domain/comments/comment';
import { resolveVisibility } from '@/domain/moderation/visibility';
import { USERS } from '@/domain/users/user';
import { saveComments } from '../comments/saveComments';
import { getCollection, readDocument, repeatTransaction } from '../runtime/database';
import { parseRows } from '../runtime/parseOrReport';
import type { ServerServices } from '../runtime/services';
import { hasBlockBetween } from './assertNotBlocked';

const BATCH_SIZE = 100;

interface CommentParties {
  authorId: string;
  postAuthorId: string;
}

/**
 * Hides the comments of `authorId` on the posts of `postAuthorId` while either blocks the other, and
 * restores them afterwards. Each batch reads the blocks again, so unordered events converge.
 */
export function syncBlockedComments(
  services: ServerServices,
  { authorId, postAuthorId }: CommentParties,
): Promise<void> {
  return repeatTransaction(services, async (transaction) => {
    const isBlocked = await hasBlockBetween(services, authorId, postAuthorId, transaction);
    const { docs } = await transaction.get(
      getCollection(services, COMMENTS)
        .where('authorId', '==', authorId)
        .where('postAuthorId', '==', postAuthorId)
        .where('isBlocked', '==', !isBlocked)
        .limit(BATCH_SIZE),
    );
    const comments = parseRows(docs);
    if (comments.length === 0) return { isDone: true };

    // syncAuthorVisibility skips hidden comments, so the author may have been hidden meanwhile.
    const author = await readDocument(services, transaction, USERS, authorId);
    await saveComments(services, transaction, comments, ({ hiddenReason }) => ({
      isBlocked,
      ...(author && hiddenReason === null && resolveVisibility(author)),
    }));
    return { isDone: false };
  });
}
