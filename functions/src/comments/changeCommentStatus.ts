import { COMMENTS, type Comment } from '@/domain/comments/comment';
import type { Visibility } from '@/domain/moderation/visibilitySchema';
import type { Transaction } from 'firebase-admin/firestore';
import { deleteCommentNotifications } from '../notifications/commentNotifications';
import { getCollection } from '../runtime/database';
import type { ServerServices } from '../runtime/services';
import { incrementCommentCount } from './incrementCommentCount';

/**
 * Deletes, hides or restores `comment`, as read in `transaction`, and keeps its post's count right.
 * It reads nothing and makes at most 4 writes. A deleted comment is final, and keeps no text.
 */
export function changeCommentStatus(
  services: ServerServices,
  transaction: Transaction,
  comment: Comment,
  { status, hiddenReason }: Visibility,
): void {
  if (comment.status === 'deleted') return;

  transaction.update(getCollection(services, COMMENTS).doc(comment.id), {
    status,
    hiddenReason,
    text: status === 'deleted' ? '' : comment.text,
  });

  const difference = Number(status === 'visible') - Number(comment.status === 'visible');
  if (difference !== 0) incrementCommentCount(services, transaction, comment.postId, difference);
  if (difference < 0) deleteCommentNotifications(services, transaction, comment);
}
