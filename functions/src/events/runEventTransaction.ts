import { EVENTS, type GroupEvent } from '@/domain/events/event';
import type { Transaction } from 'firebase-admin/firestore';
import { readDocument, runTransaction } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

/** The last queued transaction of each event, for each server instance. */
const queuesByInstance = new WeakMap<ServerServices, Map<string, Promise<unknown>>>();

/**
 * Runs `update` in a transaction that has locked the event. Transactions that read and then write
 * one document abort each other, so an instance runs those of one event in sequence.
 */
export async function runEventTransaction<Result>(
  services: ServerServices,
  eventId: string,
  update: (transaction: Transaction, event: GroupEvent | undefined) => Promise<Result> | Result,
): Promise<Result> {
  const queues = queuesByInstance.get(services) ?? new Map<string, Promise<unknown>>();
  const result = Promise.allSettled([queues.get(eventId)]).then(() =>
    runTransaction(services, async (transaction) =>
      update(transaction, await readDocument(services, transaction, EVENTS, eventId)),
    ),
  );
  queuesByInstance.set(services, queues.set(eventId, result));
  try {
    return await result;
  } finally {
    if (queues.get(eventId) === result) queues.delete(eventId);
  }
}
