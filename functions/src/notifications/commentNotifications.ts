import type { Transaction } from 'firebase-admin/firestore';
import type { Comment } from '@/domain/comments/comment';
import { NOTIFICATIONS } from '@/domain/notifications/notification';
import { getCollection } from '../runtime/database';
import type { ServerServices } from '../runtime/services';
import { addNotification } from './addNotification';

const TYPES = ['comment', 'reply'] as const;
type CommentNotificationType = (typeof TYPES)[number];

interface Recipients {
  postAuthorId: string;
  /** Absent for a root comment. */
  replyTargetAuthorId?: string;
}

/** Notifies the person addressed and the post's author, once if they are the same user. */
export function addCommentNotifications(
  services: ServerServices,
  transaction: Transaction,
  comment: Comment,
  { postAuthorId, replyTargetAuthorId }: Recipients,
): void {
  function notifyUser(userId: string, type: CommentNotificationType): void {
    addNotification(services, transaction, {
      id: getNotificationId(type, comment),
      type,
      userId,
      targetId: comment.id,
      actorId: comment.authorId,
      postId: comment.postId,
      text: comment.text,
    });
  }

  if (replyTargetAuthorId) notifyUser(replyTargetAuthorId, 'reply');
  if (postAuthorId !== replyTargetAuthorId) notifyUser(postAuthorId, 'comment');
}

export function deleteCommentNotifications(
  services: ServerServices,
  transaction: Transaction,
  comment: Comment,
): void {
  const notifications = getCollection(services, NOTIFICATIONS);
  for (const type of TYPES) transaction.delete(notifications.doc(getNotificationId(type, comment)));
}

function getNotificationId(type: CommentNotificationType, comment: Comment): string {
  return `${type}_${comment.id}`;
}
