import type { Comment } from '@/domain/comments/comment';
import { NOTIFICATIONS, type NotificationContent } from '@/domain/notifications/notification';
import type { Post } from '@/domain/posts/post';
import type { Transaction } from 'firebase-admin/firestore';
import { getCollection } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

const TYPES = ['comment', 'reply'] as const;
type CommentNotificationType = (typeof TYPES)[number];

/** Addresses the post's author and the person replied to, once if they are the same user. */
export function buildCommentNotifications(
  comment: Comment,
  post: Post,
  replyTarget: Comment | null,
): (NotificationContent & { id: string })[] {
  const typesByUserId = new Map<string, CommentNotificationType>([[post.authorId, 'comment']]);
  if (replyTarget) typesByUserId.set(replyTarget.authorId, 'reply');

  return [...typesByUserId].map(([userId, type]) => ({
    id: getNotificationId(type, comment),
    type,
    userId,
    targetId: comment.id,
    actorId: comment.authorId,
    postId: comment.postId,
    text: comment.text,
  }));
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
