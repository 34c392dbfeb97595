import {
  CONFIRMATIONS,
  deriveConfirmedMark,
  type Confirmation,
} from '@/domain/events/confirmation';
import type { GroupEvent } from '@/domain/events/event';
import { getParticipationId, type Participation } from '@/domain/events/participation';
import { getHiddenRecipientId, NOTIFICATIONS } from '@/domain/notifications/notification';
import { POSTS } from '@/domain/posts/post';
import type { Transaction } from 'firebase-admin/firestore';
import { addNotification } from '../notifications/addNotification';
import { getCollection } from '../runtime/database';
import { parseRows } from '../runtime/parseOrReport';
import { saveChanges } from '../runtime/saveChanges';
import type { ServerServices } from '../runtime/services';
import { saveEventMinutes } from '../users/statistics';
import { buildNotificationFields } from './eventNotifications';

/** The size limit of an `in` filter. */
export const MAX_SYNC_COUNT = 30;

interface Attendance {
  event: GroupEvent;
  hostName: string;
  /** At most MAX_SYNC_COUNT. */
  participations: Participation[];
}

/**
 * Derives each participant's confirmation, its notification, their own statistics and the mark
 * on their post. It reads and then writes.
 */
export async function syncConfirmations(
  services: ServerServices,
  transaction: Transaction,
  attendance: Attendance,
): Promise<void> {
  const { event, participations } = attendance;
  const userIds = participations.map(({ userId }) => userId);
  if (userIds.length === 0) return;
  const storedConfirmations = await transaction.get(
    getCollection(services, CONFIRMATIONS)
      .where('eventId', '==', event.id)
      .where('userId', 'in', userIds),
  );
  const storedPosts = await transaction.get(
    getCollection(services, POSTS)
      .where('eventId', '==', event.id)
      .where('authorId', 'in', userIds),
  );
  const posts = parseRows(storedPosts.docs);
  const notifications = await transaction.getAll(
    ...participations.map((participation) =>
      getCollection(services, NOTIFICATIONS).doc(getNotificationId(participation)),
    ),
  );

  for (const participation of participations) {
    const { userId } = participation;
    const id = getParticipationId(event.id, userId);
    const reference = getCollection(services, CONFIRMATIONS).doc(id);
    const before = storedConfirmations.docs.find((document) => document.id === id)?.data();
    const after = buildConfirmation(attendance, participation);
    if (after) saveChanges(transaction, reference, { before, after });
    else if (before) transaction.delete(reference);
    if (before?.minutes !== after?.minutes) {
      saveEventMinutes(services, transaction, 'confirmedMinutesByEvent', {
        ...participation,
        activityDate: event.date,
        minutes: after?.minutes ?? 0,
      });
    }

    const notificationId = getNotificationId(participation);
    const notification = notifications.find((document) => document.id === notificationId);
    if (notification?.exists) {
      const recipientId = after ? userId : getHiddenRecipientId(userId);
      transaction.update(notification.ref, { userId: recipientId });
    } else if (after) {
      const fields = { ...buildNotificationFields(event), id: notificationId, userId };
      addNotification(services, transaction, { ...fields, type: 'event', notice: 'confirmed' });
    }
    for (const post of posts.filter(({ authorId }) => authorId === userId)) {
      saveChanges(transaction, getCollection(services, POSTS).doc(post.id), {
        before: post,
        after: { ...post, confirmedMark: deriveConfirmedMark(post, after) },
      });
    }
  }
}

function getNotificationId({ eventId, userId }: Participation): string {
  return `confirmed_${getParticipationId(eventId, userId)}`;
}

/** A host's own time stays self-reported. A hidden event's time stays, without the host's text. */
function buildConfirmation(
  { event, hostName }: Attendance,
  { userId, checkIn }: Participation,
): Confirmation | undefined {
  if (!event.result || !checkIn || userId === event.hostId) return undefined;
  return {
    userId,
    eventId: event.id,
    eventTitle: event.title,
    hostName,
    groupName: event.groupName,
    category: event.category,
    place: event.place,
    activityDate: event.date,
    minutes: event.result.minutes,
    ...(event.status !== 'visible' && {
      eventTitle: '',
      groupName: null,
      place: { ...event.place, label: null },
    }),
  };
}
