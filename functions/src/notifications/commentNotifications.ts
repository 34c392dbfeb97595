import type { Comment } from '@/domain/comments/comment';
import {
  NOTIFICATIONS,
  resolveRecipientId,
  type NotificationContent,
} from '@/domain/notifications/notification';
import type { Post } from '@/domain/posts/post';
import type { Transaction } from 'firebase-admin/firestore';
import { getCollection } from '../runtime/database';
import { parseOrReport } from '../runtime/parseOrReport';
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

/** Deletes, hides or restores the rows of `comments` to match them. It reads and then writes. */
export async function syncCommentNotifications(
  services: ServerServices,
  transaction: Transaction,
  comments: Comment[],
): Promise<void> {
  if (comments.length === 0) return;

  const statusesById = new Map(
    comments.flatMap((comment) =>
      TYPES.map((type) => [getNotificationId(type, comment), comment.status]),
    ),
  );
  const documents = await transaction.getAll(
    ...[...statusesById.keys()].map((id) => getCollection(services, NOTIFICATIONS).doc(id)),
  );
  for (const document of documents.filter(({ exists }) => exists)) {
    const status = statusesById.get(document.id);
    const notification = parseOrReport(document);
    if (!notification || status === 'deleted') {
      transaction.delete(document.ref);
    } else {
      const userId = resolveRecipientId(notification, status === 'visible');
      transaction.update(document.ref, { userId });
    }
  }
}

function getNotificationId(type: CommentNotificationType, comment: Comment): string {
  return `${type}_${comment.id}`;
}
