import { EVENTS } from '@/domain/events/event';
import { sendAnnouncementContract } from '@/domain/events/eventInput';
import { requireActiveUser } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { getCollection, readDocument } from '../runtime/database';
import { assertNoBlockedTerm } from '../safety/assertNoBlockedTerm';
import { assertHost, assertNotHidden, assertScheduled } from './eventAssertions';
import { addEventJob, EVENT_JOBS } from './eventJobs';
import { runEventTransaction } from './runEventTransaction';

export const sendAnnouncement = defineCallable({
  contract: sendAnnouncementContract,
  checkAccess: requireActiveUser,
  dailyLimit: 10,
  getConflictKey: ({ eventId }) => `announcement/${eventId}`,
  handle: ({ services, caller, input: { eventId, id, text }, markAsRetry }) =>
    runEventTransaction(services, eventId, async (transaction, event) => {
      assertHost(event, caller.id);
      const jobId = `announcement_${caller.id}_${id}`;
      if (await readDocument(services, transaction, EVENT_JOBS, jobId)) return markAsRetry();
      assertNotHidden(event);
      assertScheduled(event);
      await assertNoBlockedTerm(services, text);

      transaction.update(getCollection(services, EVENTS).doc(eventId), { announcement: text });
      const change = { kind: 'announcement', text } as const;
      addEventJob(services, transaction, { id: jobId, eventId, change });
    }),
});
