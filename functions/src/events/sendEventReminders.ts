import { EVENTS } from '@/domain/events/event';
import { getJstDate, shiftDate } from '@/domain/time/calendar';
import { getCollection, readDocument, runTransaction } from '../runtime/database';
import { defineSchedule } from '../runtime/schedule';
import { addEventJob, EVENT_JOBS } from './eventJobs';

export const sendEventReminders = defineSchedule({
  name: 'sendEventReminders',
  schedule: 'every day 18:00',
  options: { timeoutSeconds: 540 },
  run: async (services) => {
    const tomorrow = shiftDate(getJstDate(services.getNow()), 1);
    const events = await getCollection(services, EVENTS)
      .where('date', '==', tomorrow)
      .where('state', '==', 'scheduled')
      .where('status', '==', 'visible')
      .get();
    for (const { id: eventId } of events.docs) {
      const id = `reminder_${tomorrow}_${eventId}`;
      await runTransaction(services, async (transaction) => {
        if (await readDocument(services, transaction, EVENT_JOBS, id)) return;
        addEventJob(services, transaction, { id, eventId, change: { kind: 'reminder' } });
      });
    }
  },
});
