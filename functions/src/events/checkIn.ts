import { ApiError } from '@/domain/api/errors';
import { CHECK_IN_CODES, MAX_WRONG_CODE_COUNT } from '@/domain/events/checkInCode';
import { checkInContract } from '@/domain/events/eventInput';
import type { Participation } from '@/domain/events/participation';
import { isCheckInOpen } from '@/domain/events/schedule';
import { requireActiveUser } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { fetchDocument } from '../runtime/database';
import { assertVisible } from './eventAssertions';
import {
  assertCanParticipate,
  buildParticipation,
  readParticipation,
  saveParticipation,
} from './participations';
import { runEventTransaction } from './runEventTransaction';

/** A walk-in joins by checking in, whatever the capacity. */
export const checkIn = defineCallable({
  contract: checkInContract,
  checkAccess: requireActiveUser,
  dailyLimit: 100,
  getConflictKey: ({ eventId }) => `participation/${eventId}`,
  handle: async ({ services, caller, input: { eventId, code }, markAsRetry }) => {
    const isCorrect = (await fetchDocument(services, CHECK_IN_CODES, eventId))?.code === code;

    const saved = await runEventTransaction(services, eventId, async (transaction, event) => {
      const before = await readParticipation(services, transaction, eventId, caller.id);
      if (before?.checkIn) {
        markAsRetry();
        return before;
      }
      const now = services.getNow();
      assertVisible(event);
      if (!isCheckInOpen(event, now)) {
        throw new ApiError('check-in-closed', `check-in of eventId (${eventId}) is not open`);
      }
      const joined =
        before?.status === 'going'
          ? before
          : buildParticipation(event, caller.id, now, before?.wrongCodes);
      await assertCanParticipate(services, transaction, before ?? joined);
      assertAttemptsRemain(joined);

      const after: Participation = isCorrect
        ? { ...joined, checkIn: { method: 'code', checkedInAt: now } }
        : {
            ...joined,
            status: before?.status ?? 'not-going',
            wrongCodes: [...new Set([...joined.wrongCodes, code])],
          };
      saveParticipation(services, transaction, { before, after });
      return after;
    });

    // Throwing inside the transaction would roll back the wrong attempt.
    if (saved.checkIn) return;
    assertAttemptsRemain(saved);
    throw new ApiError('check-in-code-incorrect', `code is not that of eventId (${eventId})`, {
      remainingCount: MAX_WRONG_CODE_COUNT - saved.wrongCodes.length,
    });
  },
});

function assertAttemptsRemain({ userId, wrongCodes }: Participation): void {
  if (wrongCodes.length >= MAX_WRONG_CODE_COUNT) {
    throw new ApiError(
      'check-in-attempts-exceeded',
      `userId (${userId}) has sent ${wrongCodes.length} wrong codes`,
    );
  }
}
