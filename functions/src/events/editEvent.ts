import { isDeepStrictEqual } from 'node:util';
import { editEventContract } from '@/domain/events/eventInput';
import { requireActiveUser } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { assertHost } from './eventAssertions';
import { buildContentFields, saveEventContent } from './eventContent';
import { runEventTransaction } from './runEventTransaction';

export const editEvent = defineCallable({
  contract: editEventContract,
  checkAccess: requireActiveUser,
  dailyLimit: 50,
  getConflictKey: ({ eventId }) => `event/${eventId}`,
  handle: ({ services, caller, input: { eventId, ...content }, markAsRetry }) =>
    runEventTransaction(services, eventId, async (transaction, before) => {
      assertHost(before, caller.id);
      const after = { ...before, ...buildContentFields(content) };
      if (isDeepStrictEqual(before, after)) markAsRetry();
      else await saveEventContent(services, transaction, { before, after });
    }),
});
