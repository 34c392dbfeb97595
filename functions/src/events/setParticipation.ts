import { ApiError } from '@/domain/api/errors';
import { countFreePlaces } from '@/domain/events/event';
import { setParticipationContract } from '@/domain/events/eventInput';
import { requireActiveUser } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { assertUpcoming, assertVisible } from './eventAssertions';
import {
  assertCanParticipate,
  buildParticipation,
  endParticipation,
  readParticipation,
  saveParticipation,
} from './participations';
import { runEventTransaction } from './runEventTransaction';

/** Joins or leaves. It takes the target state, so a repeated request changes nothing. */
export const setParticipation = defineCallable({
  contract: setParticipationContract,
  checkAccess: requireActiveUser,
  dailyLimit: 200,
  getConflictKey: ({ eventId }) => `participation/${eventId}`,
  handle: ({ services, caller, input: { eventId, isGoing }, markAsRetry }) =>
    runEventTransaction(services, eventId, async (transaction, event) => {
      const before = await readParticipation(services, transaction, eventId, caller.id);
      if (isGoing === (before?.status === 'going')) return markAsRetry();
      if (before && !isGoing) {
        if (before.hostId === caller.id) {
          throw new ApiError('permission-denied', `uid (${caller.id}) hosts eventId (${eventId})`);
        }
        // The result counts this participant.
        if (event?.result && before.checkIn) {
          throw new ApiError('event-closed', `eventId (${eventId}) is finished`);
        }
        return endParticipation(services, transaction, before);
      }

      const now = services.getNow();
      assertVisible(event);
      assertUpcoming(event, now);
      const after = buildParticipation(event, caller.id, now, before?.wrongCodes);
      await assertCanParticipate(services, transaction, before ?? after);
      if (countFreePlaces(event) === 0) {
        throw new ApiError('event-full', `eventId (${eventId}) is at capacity (${event.capacity})`);
      }
      saveParticipation(services, transaction, { before, after });
    }),
});
