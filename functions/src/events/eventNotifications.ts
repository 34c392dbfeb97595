import type { GroupEvent } from '@/domain/events/event';
import { NOTIFICATIONS, resolveRecipientId } from '@/domain/notifications/notification';
import { getCollection } from '../runtime/database';
import { parseOrReport } from '../runtime/parseOrReport';
import { saveChanges } from '../runtime/saveChanges';
import type { ServerServices } from '../runtime/services';
import { runEventTransaction } from './runEventTransaction';

const BATCH_SIZE = 100;

interface NotificationFields {
  targetId: string;
  eventTitle: string;
  eventDate: string;
}

/** Returns what a notification copies from an event. The title of a hidden one is empty. */
export function buildNotificationFields(event: GroupEvent): NotificationFields {
  const eventTitle = event.status === 'visible' ? event.title : '';
  return { targetId: event.id, eventTitle, eventDate: event.date };
}

/** Hides or restores an event's title and announcements in its notifications, to match its status. */
export async function syncEventNotifications(
  services: ServerServices,
  eventId: string,
): Promise<void> {
  let query = getCollection(services, NOTIFICATIONS)
    .where('type', 'in', ['event', 'announcement'])
    .where('targetId', '==', eventId)
    .limit(BATCH_SIZE);

  for (;;) {
    const documents = await runEventTransaction(services, eventId, async (transaction, event) => {
      if (!event) return [];
      const { docs } = await transaction.get(query);
      for (const document of docs) {
        const before = parseOrReport(document);
        if (!before) continue;
        const after = { ...before, ...buildNotificationFields(event) };
        if (before.type === 'announcement') {
          after.userId = resolveRecipientId(before, event.status === 'visible');
        }
        saveChanges(transaction, document.ref, { before, after });
      }
      return docs;
    });
    if (documents.length < BATCH_SIZE) return;
    query = query.startAfter(documents.at(-1));
  }
}
