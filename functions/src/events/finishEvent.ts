import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '@/domain/api/errors';
import { EVENTS, type GroupEvent } from '@/domain/events/event';
import { finishEventContract } from '@/domain/events/eventInput';
import { PARTICIPATIONS } from '@/domain/events/participation';
import { isCorrectable } from '@/domain/events/schedule';
import type { Transaction } from 'firebase-admin/firestore';
import { requireActiveUser } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { getCollection } from '../runtime/database';
import type { ServerServices } from '../runtime/services';
import { assertNoBlockedTerm } from '../safety/assertNoBlockedTerm';
import { assertHost, assertNotHidden } from './eventAssertions';
import { addEventJob } from './eventJobs';
import { runEventTransaction } from './runEventTransaction';

export const finishEvent = defineCallable({
  contract: finishEventContract,
  checkAccess: requireActiveUser,
  dailyLimit: 50,
  getConflictKey: ({ eventId }) => `result/${eventId}`,
  handle: ({ services, caller, input: { eventId, ...figures }, markAsRetry }) =>
    runEventTransaction(services, eventId, async (transaction, event) => {
      assertHost(event, caller.id);
      if (isDeepStrictEqual(event.result, { ...event.result, ...figures })) return markAsRetry();
      const now = services.getNow();
      assertCanFinish(event, now);
      await assertNoBlockedTerm(services, figures.quantity?.unit);

      const { checkedInCount, finishedAt } = event.result ?? {
        checkedInCount: await countCheckIns(services, transaction, eventId),
        finishedAt: now,
      };
      transaction.update(getCollection(services, EVENTS).doc(eventId), {
        state: 'finished',
        result: { ...figures, checkedInCount, finishedAt },
      });
      if (figures.minutes !== event.result?.minutes) {
        const change = { kind: 'finished', hostName: caller.displayName } as const;
        addEventJob(services, transaction, { eventId, change });
      }
    }),
});

function assertCanFinish(event: GroupEvent, now: Date): void {
  assertNotHidden(event);
  if (event.state !== 'scheduled' && !isCorrectable(event, now)) {
    throw new ApiError('event-closed', `eventId (${event.id}) is ${event.state}`);
  }
  if (now < event.startsAt) {
    throw new ApiError('event-not-started', `eventId (${event.id}) has not started`);
  }
}

/** Every check-in locks the event, so none can commit between this count and the result. */
async function countCheckIns(
  services: ServerServices,
  transaction: Transaction,
  eventId: string,
): Promise<number> {
  const snapshot = await transaction.get(
    getCollection(services, PARTICIPATIONS)
      .where('eventId', '==', eventId)
      .where('checkIn.method', 'in', ['code', 'host'])
      .count(),
  );
  return snapshot.data().count;
}
