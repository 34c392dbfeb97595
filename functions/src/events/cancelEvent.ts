import { EVENTS } from '@/domain/events/event';
import { cancelEventContract } from '@/domain/events/eventInput';
import { requireActiveUser } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { getCollection, type Writer } from '../runtime/database';
import type { ServerServices } from '../runtime/services';
import { assertHost, assertScheduled } from './eventAssertions';
import { addEventJob } from './eventJobs';
import { runEventTransaction } from './runEventTransaction';

export const cancelEvent = defineCallable({
  contract: cancelEventContract,
  checkAccess: requireActiveUser,
  dailyLimit: 50,
  handle: ({ services, caller, input: { eventId }, markAsRetry }) =>
    runEventTransaction(services, eventId, (transaction, event) => {
      assertHost(event, caller.id);
      if (event.state === 'cancelled') return markAsRetry();
      assertScheduled(event);
      saveCancellation(services, transaction, eventId);
    }),
});

export function saveCancellation(services: ServerServices, writer: Writer, eventId: string): void {
  writer.update(getCollection(services, EVENTS).doc(eventId), { state: 'cancelled' });
  addEventJob(services, writer, { eventId, change: { kind: 'cancelled' } });
}
