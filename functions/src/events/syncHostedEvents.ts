import { EVENTS } from '@/domain/events/event';
import { isUpcoming } from '@/domain/events/schedule';
import { resolveVisibility } from '@/domain/moderation/visibility';
import { USERS } from '@/domain/users/user';
import { getCollection } from '../runtime/database';
import { parseOrReport } from '../runtime/parseOrReport';
import { saveChanges } from '../runtime/saveChanges';
import type { ServerServices } from '../runtime/services';
import { saveCancellation } from './cancelEvent';
import { addVisibilityJob } from './eventJobs';
import { runEventTransaction } from './runEventTransaction';

/**
 * Hides or restores a user's events to match their profile, and cancels the upcoming ones of a
 * suspended or deleted host. Lifting a suspension does not undo the cancellations.
 */
export async function syncHostedEvents(services: ServerServices, hostId: string): Promise<void> {
  const events = await getCollection(services, EVENTS).where('hostId', '==', hostId).get();
  for (const { id, ref } of events.docs.filter(parseOrReport)) {
    await runEventTransaction(services, id, async (transaction, event) => {
      const host = parseOrReport(await transaction.get(getCollection(services, USERS).doc(hostId)));
      if (!host || !event) return;
      if (host.status !== 'active' && isUpcoming(event, services.getNow())) {
        saveCancellation(services, transaction, id);
      }
      // A deletion hides nothing from the participants' records, and erases the event afterwards.
      if (host.status === 'deleted') return;
      if (event.status === 'visible' || event.hiddenReason === 'author') {
        const after = { ...event, ...resolveVisibility(host) };
        saveChanges(transaction, ref, { before: event, after });
      }
      addVisibilityJob(services, transaction, id, host);
    });
  }
}
