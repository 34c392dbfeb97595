import { ApiError } from '@/domain/api/errors';
import { EVENTS, type GroupEvent } from '@/domain/events/event';
import { setAttendanceContract } from '@/domain/events/eventInput';
import type { Participation } from '@/domain/events/participation';
import { canRecordAttendance } from '@/domain/events/schedule';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { addNotification } from '../notifications/addNotification';
import { requireActiveUser } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { getCollection } from '../runtime/database';
import type { ServerServices } from '../runtime/services';
import { assertHost, assertNotHidden, assertScheduled } from './eventAssertions';
import { buildNotificationFields } from './eventNotifications';
import { endParticipation, readParticipation, saveParticipation } from './participations';
import { runEventTransaction } from './runEventTransaction';
import { syncConfirmations } from './syncConfirmations';

/** The host ticks, unticks or removes a participant. After finishing, a tick is a correction. */
export const setAttendance = defineCallable({
  contract: setAttendanceContract,
  checkAccess: requireActiveUser,
  dailyLimit: 3_000,
  getConflictKey: ({ eventId, userId }) => `attendance/${eventId}/${userId}`,
  handle: ({ services, caller, input: { eventId, userId, attendance }, markAsRetry }) =>
    runEventTransaction(services, eventId, async (transaction, event) => {
      assertHost(event, caller.id);
      const before = await readParticipation(services, transaction, eventId, userId);
      if (before?.status !== 'going' && attendance === 'present') {
        throw new ApiError('participant-unavailable', `userId (${userId}) is not a participant`);
      }
      if (before?.status !== 'going' || attendance === (before.checkIn ? 'present' : 'absent')) {
        markAsRetry();
      } else if (attendance === 'removed') {
        removeParticipant(services, transaction, event, before);
      } else {
        await toggleCheckIn(services, transaction, { event, hostName: caller.displayName }, before);
      }
    }),
});

function removeParticipant(
  services: ServerServices,
  transaction: Transaction,
  event: GroupEvent,
  participation: Participation,
): void {
  const { userId } = participation;
  assertScheduled(event);
  if (userId === event.hostId) {
    throw new ApiError('permission-denied', `userId (${userId}) hosts eventId (${event.id})`);
  }
  endParticipation(services, transaction, participation, 'removed');
  const fields = { ...buildNotificationFields(event), userId };
  addNotification(services, transaction, { ...fields, type: 'event', notice: 'removed' });
}

async function toggleCheckIn(
  services: ServerServices,
  transaction: Transaction,
  { event, hostName }: { event: GroupEvent; hostName: string },
  before: Participation,
): Promise<void> {
  const now = services.getNow();
  if (!canRecordAttendance(event, now)) {
    throw new ApiError('check-in-closed', `attendance of eventId (${event.id}) cannot change`);
  }
  const after: Participation = {
    ...before,
    checkIn: before.checkIn ? null : { method: 'host', checkedInAt: now },
  };
  if (event.result) {
    assertNotHidden(event);
    await syncConfirmations(services, transaction, { event, hostName, participations: [after] });
    transaction.update(getCollection(services, EVENTS).doc(event.id), {
      'result.checkedInCount': FieldValue.increment(after.checkIn ? 1 : -1),
    });
  }
  saveParticipation(services, transaction, { before, after });
}
