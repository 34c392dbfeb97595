import { z } from 'zod';
import { defineCollection, instantSchema } from '../documents';
import { rankSchema } from '../points/ranks';

const baseSchema = z.object({ userId: z.string(), targetId: z.string() });

/** `targetId` is the event. */
const eventBaseSchema = baseSchema.extend({
  /** Empty while the event is hidden. */
  eventTitle: z.string(),
  /** Identifies an event without a title. */
  eventDate: z.string().optional(),
});

const contentSchema = z.discriminatedUnion('type', [
  /** `targetId` is the user. */
  baseSchema.extend({ type: z.literal('rank-up'), rank: rankSchema }),
  /** One row per post, which is `targetId`. `actorIds` lists the latest likers, newest first. */
  baseSchema.extend({
    type: z.literal('like'),
    actorIds: z.array(z.string()),
    /** The latest users who removed their like. Their next like is not announced again. */
    formerActorIds: z.array(z.string()).optional(),
  }),
  /** `targetId` is the comment. The row quotes it, so it is shown only while that is visible. */
  baseSchema.extend({
    type: z.enum(['comment', 'reply']),
    actorId: z.string(),
    postId: z.string(),
    text: z.string(),
  }),
  /** `targetId` is the tip. `postId` is `null` for a tip from a profile. */
  baseSchema.extend({
    type: z.literal('tip'),
    actorId: z.string(),
    postId: z.string().nullable(),
    amount: z.int(),
  }),
  eventBaseSchema.extend({
    type: z.literal('event'),
    notice: z.enum(['changed', 'cancelled', 'reminder', 'confirmed', 'removed']),
  }),
  /** `actorId` is the host. */
  eventBaseSchema.extend({
    type: z.literal('announcement'),
    actorId: z.string(),
    text: z.string(),
  }),
  /** `targetId` is the post, comment, event or user. `postId` is the post, or the comment's post. */
  baseSchema.extend({
    type: z.literal('moderation'),
    targetType: z.enum(['post', 'comment', 'event', 'user']),
    /** For a user, `hidden` means that their content is hidden without a suspension. */
    notice: z.enum(['under-review', 'hidden', 'restored', 'suspended']),
    postId: z.string().nullable(),
  }),
]);
export type NotificationContent = z.infer<typeof contentSchema>;

const notificationSchema = contentSchema.and(
  z.object({ id: z.string(), read: z.boolean(), createdAt: instantSchema }),
);
export type Notification = z.infer<typeof notificationSchema>;

export const NOTIFICATIONS = defineCollection('notifications', notificationSchema);

const HIDDEN_RECIPIENT_PREFIX = 'hidden:';

/**
 * Returns the `userId` of a row whose cause is hidden or reversed. No rule or query matches it,
 * and restoring it keeps its `read` and its event id, so that it is not pushed again.
 */
export function getHiddenRecipientId(userId: string): string {
  return `${HIDDEN_RECIPIENT_PREFIX}${userId}`;
}

/** Returns the `userId` that shows `notification` to its recipient, or that hides it. */
export function resolveRecipientId(notification: Notification, isVisible: boolean): string {
  const userId = notification.userId.replace(HIDDEN_RECIPIENT_PREFIX, '');
  return isVisible ? userId : getHiddenRecipientId(userId);
}

/** Returns the users whose action caused `notification`, newest first. */
export function getActorIds(notification: NotificationContent): string[] {
  if (notification.type === 'like') return notification.actorIds;
  return 'actorId' in notification ? [notification.actorId] : [];
}

export function isOwnAction(notification: NotificationContent): boolean {
  return getActorIds(notification).includes(notification.userId);
}

/** Identifies the event that `notification` reports. A like row has one for each new liker. */
export function getEventId({ id, createdAt }: Notification): string {
  return `${id}_${createdAt.getTime()}`;
}
