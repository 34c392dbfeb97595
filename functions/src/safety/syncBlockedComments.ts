import { COMMENTS } from '@/domain/comments/comment';
import { resolveVisibility } from '@/domain/moderation/visibility';
import { USERS } from '@/domain/users/user';
import { saveComments } from '../comments/saveComments';
import { getCollection, readDocument, runTransaction } from '../runtime/database';
import { parseOrReport } from '../runtime/parseOrReport';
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
export async function syncBlockedComments(
  services: ServerServices,
  parties: CommentParties,
): Promise<void> {
  let changedCount: number;
  do {
    changedCount = await syncBatch(services, parties);
  } while (changedCount > 0);
}

function syncBatch(
  services: ServerServices,
  { authorId, postAuthorId }: CommentParties,
): Promise<number> {
  return runTransaction(services, async (transaction) => {
    const isBlocked = await hasBlockBetween(services, authorId, postAuthorId, transaction);
    const { docs } = await transaction.get(
      getCollection(services, COMMENTS)
        .where('authorId', '==', authorId)
        .where('postAuthorId', '==', postAuthorId)
        .where('isBlocked', '==', !isBlocked)
        .limit(BATCH_SIZE),
    );
    const comments = docs.flatMap((document) => parseOrReport(document) ?? []);
    if (comments.length === 0) return 0;

    // syncAuthorVisibility skips hidden comments, so the author may have been hidden meanwhile.
    const author = await readDocument(services, transaction, USERS, authorId);
    await saveComments(services, transaction, comments, ({ hiddenReason }) => ({
      isBlocked,
      ...(author && hiddenReason === null && resolveVisibility(author)),
    }));
    return comments.length;
  });
}
