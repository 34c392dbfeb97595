import { z } from 'zod';
import { idSchema } from '../documents';
import type { Notification } from './notification';

/** What a notification opens. Every value is a string, as FCM's `data` requires. */
export const notificationTargetSchema = z.discriminatedUnion('screen', [
  z.object({ screen: z.enum(['profile', 'earnings']) }),
  z.object({ screen: z.literal('post'), postId: idSchema, commentId: idSchema.optional() }),
  z.object({ screen: z.literal('event'), eventId: idSchema }),
]);
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export function getNotificationTarget(notification: Notification): NotificationTarget {
  if (notification.type === 'tip') return { screen: 'earnings' };
  const isEventNotice = notification.type === 'moderation' && notification.targetType === 'event';
  if (isEventNotice || 'eventTitle' in notification) {
    return { screen: 'event', eventId: notification.targetId };
  }

  const postId = getRelatedPostId(notification);
  if (postId === null) return { screen: 'profile' };
  return notification.targetId === postId
    ? { screen: 'post', postId }
    : { screen: 'post', postId, commentId: notification.targetId };
}

export function getRelatedPostId(notification: Notification): string | null {
  if (notification.type === 'like') return notification.targetId;
  return 'postId' in notification ? notification.postId : null;
}
