import { EVENTS, type GroupEvent } from '@/domain/events/event';
import { PARTICIPATIONS, type Participation } from '@/domain/events/participation';
import { getCheckInStart, getEventEnd } from '@/domain/events/schedule';
import {
  getHiddenRecipientId,
  type NotificationContent,
} from '@/domain/notifications/notification';
import { getJstDate } from '@/domain/time/calendar';
import { USERS } from '@/domain/users/user';
import { addNotification } from '../notifications/addNotification';
import { fetchDocument, getCollection, readDocument, repeatTransaction } from '../runtime/database';
import { parseOrReport, parseRows } from '../runtime/parseOrReport';
import type { ServerServices } from '../runtime/services';
import { EVENT_JOBS, getVisibleName, type EventJob } from './eventJobs';
import { buildNotificationFields, syncEventNotifications } from './eventNotifications';
import { saveParticipation } from './participations';
import { MAX_SYNC_COUNT, syncConfirmations } from './syncConfirmations';

export async function runEventJob(services: ServerServices, jobId: string): Promise<void> {
  const job = await fetchDocument(services, EVENT_JOBS, jobId);
  if (!job || job.isDone) return;
  if (job.change.kind === 'visibility') await syncEventNotifications(services, job.eventId);
  await processParticipants(services, jobId);
}

/** Each batch commits with the job's cursor, so a repeated or resumed run notifies nobody twice. */
function processParticipants(services: ServerServices, jobId: string): Promise<void> {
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
    if ('hostName' in change) {
      const hostReference = getCollection(services, USERS).doc(event.hostId);
      const host = parseOrReport(await transaction.get(hostReference));
      // Jobs can run out of order, so the current profile decides while there is one.
      const hostName = host && host.status !== 'deleted' ? getVisibleName(host) : change.hostName;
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
  change: Exclude<EventJob['change'], { hostName: string }>,
  userId: string,
): NotificationContent {
  const fields = buildNotificationFields(event);
  if (change.kind !== 'announcement') {
    return { ...fields, userId, type: 'event', notice: change.kind };
  }
  return {
    ...fields,
    userId: event.status === 'visible' ? userId : getHiddenRecipientId(userId),
    type: 'announcement',
    actorId: event.hostId,
    text: change.text,
  };
}
