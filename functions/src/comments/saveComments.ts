import { COMMENTS, type Comment } from '@/domain/comments/comment';
import { POSTS } from '@/domain/posts/post';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { syncCommentNotifications } from '../notifications/commentNotifications';
import { getCollection, type Writer } from '../runtime/database';
import { saveChanges } from '../runtime/saveChanges';
import type { ServerServices } from '../runtime/services';

/**
 * Deletes, hides or restores `comments`, as read in `transaction`, together with their posts' counts
 * and their notifications. It reads and then writes, so it must precede the transaction's writes.
 */
export async function saveComments(
  services: ServerServices,
  transaction: Transaction,
  comments: Comment[],
  getChanges: (comment: Comment) => Partial<Comment>,
): Promise<void> {
  const edits = comments.map((before) => ({
    before,
    after: applyChanges(before, getChanges(before)),
  }));
  await syncCommentNotifications(
    services,
    transaction,
    edits.filter(({ before, after }) => before.status !== after.status).map(({ after }) => after),
  );

  for (const { before, after } of edits) {
    saveChanges(transaction, getCollection(services, COMMENTS).doc(after.id), { before, after });
    const difference = Number(after.status === 'visible') - Number(before.status === 'visible');
    if (difference !== 0) incrementCommentCount(services, transaction, after.postId, difference);
  }
}

/** A deletion is final and keeps no text. A block overrides a moderator's restoration. */
function applyChanges(before: Comment, changes: Partial<Comment>): Comment {
  const after = { ...before, ...changes };
  if (before.status === 'deleted' || after.status === 'deleted') {
    return { ...after, status: 'deleted', hiddenReason: null, text: '' };
  }
  return after.isBlocked ? { ...after, status: 'hidden' } : after;
}

/** Reads nothing, because transactions that read one popular post abort each other. */
export function incrementCommentCount(
  services: ServerServices,
  writer: Writer,
  postId: string,
  difference: number,
): void {
  writer.update(getCollection(services, POSTS).doc(postId), {
    commentCount: FieldValue.increment(difference),
  });
}
