import { NOTIFICATIONS, resolveRecipientId } from '@/domain/notifications/notification';
import { getCollection } from '../runtime/database';
import { parseOrReport } from '../runtime/parseOrReport';
import { saveChanges } from '../runtime/saveChanges';
import type { ServerServices } from '../runtime/services';
import { runEventTransaction } from './runEventTransaction';

const BATCH_SIZE = 100;

/** Hides or restores the rows that quote an event's announcements, to match its current status. */
export async function syncAnnouncementNotifications(
  services: ServerServices,
  eventId: string,
): Promise<void> {
  let query = getCollection(services, NOTIFICATIONS)
    .where('type', '==', 'announcement')
    .where('targetId', '==', eventId)
    .limit(BATCH_SIZE);
  for (;;) {
    const documents = await runEventTransaction(services, eventId, async (transaction, event) => {
      const { docs } = await transaction.get(query);
      for (const document of docs) {
        const before = parseOrReport(document);
        if (!before) continue;
        const userId = resolveRecipientId(before, event?.status === 'visible');
        saveChanges(transaction, document.ref, { before, after: { ...before, userId } });
      }
      return docs;
    });
    if (documents.length < BATCH_SIZE) return;
    query = query.startAfter(documents.at(-1));
  }
}
