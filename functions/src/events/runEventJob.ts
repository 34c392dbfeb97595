import { EVENTS, type GroupEvent } from '@/domain/events/event';
import { PARTICIPATIONS, type Participation } from '@/domain/events/participation';
import { getCheckInStart, getEventEnd } from '@/domain/events/schedule';
import type { NotificationContent } from '@/domain/notifications/notification';
import { getJstDate } from '@/domain/time/calendar';
import { addNotification } from '../notifications/addNotification';
import { getCollection, readDocument, repeatTransaction } from '../runtime/database';
import { parseRows } from '../runtime/parseOrReport';
import type { ServerServices } from '../runtime/services';
import { EVENT_JOBS, type EventJob } from './eventJobs';
import { saveParticipation } from './participations';
import { MAX_SYNC_COUNT, syncConfirmations } from './syncConfirmations';

/** Each batch commits with the job's cursor, so a repeated or resumed run notifies nobody twice. */
export function runEventJob(services: ServerServices, jobId: string): Promise<void> {
  return repeatTransaction(services, async (transaction) => {
    const job = await readDocument(services, transaction, EVENT_JOBS, jobId);
    if (!job || job.isDone) return { isDone: true };
    const event = await readDocument(services, transaction, EVENTS, job.eventId);
    if (!event) return { isDone: true };
    const { docs } = await transaction.get(
      getCollection(services, PARTICIPATIONS)
        .where('eventId', '==', event.id)
        .where('status', '==', 'going')
        .orderBy('userId')
        .startAfter(job.lastUserId)
        .limit(MAX_SYNC_COUNT),
    );
    const participations = parseRows(docs);

    const { change } = job;
    if (change.kind === 'finished') {
      const { hostName } = change;
      await syncConfirmations(services, transaction, { event, hostName, participations });
    } else {
      for (const before of participations) {
        const after = applySchedule(before, event);
        saveParticipation(services, transaction, { before, after });
        if (before.joinedAt > job.createdAt) continue;
        if (before.userId === event.hostId && change.kind !== 'reminder') continue;
        addNotification(services, transaction, buildNotification(event, change, before.userId));
      }
    }

    const isDone = docs.length < MAX_SYNC_COUNT;
    // A finished job outlives a participant's account, so it keeps no user id.
    const lastUserId: unknown = isDone ? '' : docs.at(-1)?.get('userId');
    transaction.update(getCollection(services, EVENT_JOBS).doc(jobId), { lastUserId, isDone });
    return { isDone };
  });
}

/** Copies the event's end. Postponing it to a later day discards its participants' check-ins. */
function applySchedule(participation: Participation, event: GroupEvent): Participation {
  const { checkIn, userId } = participation;
  const isOutdated =
    checkIn !== null &&
    userId !== event.hostId &&
    getJstDate(checkIn.checkedInAt) < getJstDate(getCheckInStart(event));
  return { ...participation, endsAt: getEventEnd(event), checkIn: isOutdated ? null : checkIn };
}

function buildNotification(
  event: GroupEvent,
  change: Exclude<EventJob['change'], { kind: 'finished' }>,
  userId: string,
): NotificationContent {
  const fields = { userId, targetId: event.id, eventTitle: event.title };
  return change.kind === 'announcement'
    ? { ...fields, type: 'announcement', actorId: event.hostId, text: change.text }
    : { ...fields, type: 'event', notice: change.kind };
}
