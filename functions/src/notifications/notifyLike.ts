import type { Like } from '@/domain/likes/like';
import { NOTIFICATIONS, type Notification } from '@/domain/notifications/notification';
import type { Post } from '@/domain/posts/post';
import { getCollection } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

const MAX_ACTOR_COUNT = 100;

/**
 * Adds the liker to the post's one like notification, unless they are on it already. It takes no
 * lock: of two simultaneous likers one may go unnamed, and the count shown is the post's.
 */
export async function notifyLike(services: ServerServices, post: Post, like: Like): Promise<void> {
  const reference = getCollection(services, NOTIFICATIONS).doc(getLikeNotificationId(post.id));
  const existing = (await reference.get()).data();
  const actorIds = existing?.type === 'like' ? existing.actorIds : [];
  if (actorIds.includes(like.userId)) return;

  const notification: Notification = {
    id: reference.id,
    type: 'like',
    userId: post.authorId,
    targetId: post.id,
    actorIds: [like.userId, ...actorIds].slice(0, MAX_ACTOR_COUNT),
    read: false,
    createdAt: like.createdAt,
  };
  await reference.set(notification, { merge: true });
}

export function getLikeNotificationId(postId: string): string {
  return `like_${postId}`;
}
