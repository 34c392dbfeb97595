import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '@/domain/api/errors';
import { CHECK_IN_CODES } from '@/domain/events/checkInCode';
import type { GroupEvent } from '@/domain/events/event';
import { createEventContract } from '@/domain/events/eventInput';
import type { Transaction } from 'firebase-admin/firestore';
import { generateCode } from '../auth/sendEmailCode';
import { readAuthorVisibility } from '../moderation/readAuthorVisibility';
import { requireVerifiedUser } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { getCollection } from '../runtime/database';
import type { ServerServices } from '../runtime/services';
import { buildContentFields, saveEventContent } from './eventContent';
import { buildParticipation, saveParticipation } from './participations';
import { runEventTransaction } from './runEventTransaction';

export const createEvent = defineCallable({
  contract: createEventContract,
  checkAccess: requireVerifiedUser,
  dailyLimit: 10,
  getConflictKey: ({ eventId }) => `event/${eventId}`,
  handle: ({ services, caller, input: { eventId, isAdult: _, ...content }, markAsRetry }) =>
    runEventTransaction(services, eventId, async (transaction, before) => {
      if (!before) {
        await publishEvent(services, transaction, {
          ...buildContentFields(content),
          ...(await readAuthorVisibility(services, transaction, caller)),
          id: eventId,
          hostId: caller.id,
          participantCount: 0,
          announcement: null,
          state: 'scheduled',
          result: null,
          createdAt: services.getNow(),
        });
        return;
      }
      if (before.hostId !== caller.id) {
        throw new ApiError('id-conflict', `eventId (${eventId}) has another host`);
      }
      // The host can change the draft between a lost response and the retry.
      const after = { ...before, ...buildContentFields(content) };
      if (isDeepStrictEqual(before, after)) markAsRetry();
      else await saveEventContent(services, transaction, { before, after });
    }),
});

async function publishEvent(
  services: ServerServices,
  transaction: Transaction,
  event: GroupEvent,
): Promise<void> {
  const { id, hostId, createdAt } = event;
  await saveEventContent(services, transaction, { after: event });
  const code = generateCode();
  transaction.create(getCollection(services, CHECK_IN_CODES).doc(id), { hostId, code });
  // The host counts as present unless they untick themself.
  saveParticipation(services, transaction, {
    after: {
      ...buildParticipation(event, hostId, createdAt),
      checkIn: { method: 'host', checkedInAt: createdAt },
    },
  });
}
