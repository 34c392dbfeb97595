import { CHECK_IN_CODES } from '@/domain/events/checkInCode';
import { EVENTS } from '@/domain/events/event';
import { PARTICIPATIONS, type Participation } from '@/domain/events/participation';
import { DELETED_AUTHOR_ID } from '@/domain/users/deletion';
import { FieldValue, type Query } from 'firebase-admin/firestore';
import { EVENT_JOBS } from '../events/eventJobs';
import { runEventJob } from '../events/runEventJob';
import { syncHostedEvents } from '../events/syncHostedEvents';
import { getCollection } from '../runtime/database';
import { parseOrReport } from '../runtime/parseOrReport';
import { processInBatches } from '../runtime/processInBatches';
import type { ServerServices } from '../runtime/services';

// An event stays as a tombstone, because participants' posts and confirmations refer to its id.
const EVENT_TOMBSTONE_FIELDS = {
  hostId: DELETED_AUTHOR_ID,
  status: 'deleted',
  hiddenReason: null,
  title: '',
  description: '',
  'place.label': '',
  groupName: null,
  coverUrl: null,
  announcement: null,
};

/** Cancels the upcoming events, delivers what is pending, and then erases every event's content. */
export async function removeHostedEvents(services: ServerServices, hostId: string): Promise<void> {
  await syncHostedEvents(services, hostId);
  const events = await getCollection(services, EVENTS).where('hostId', '==', hostId).get();
  for (const event of events.docs) {
    const jobs = await getCollection(services, EVENT_JOBS).where('eventId', '==', event.id).get();
    const batch = services.firestore.batch();
    for (const job of jobs.docs) {
      await runEventJob(services, job.id);
      batch.delete(job.ref);
    }
    batch.delete(getCollection(services, CHECK_IN_CODES).doc(event.id));
    await batch.update(event.ref, EVENT_TOMBSTONE_FIELDS).commit();
  }
  const query = getCollection(services, PARTICIPATIONS).where('hostId', '==', hostId);
  await deleteParticipations(services, query);
}

/** A finished event's result keeps counting the member. */
export function removeParticipations(services: ServerServices, userId: string): Promise<void> {
  const query = getCollection(services, PARTICIPATIONS).where('userId', '==', userId);
  return deleteParticipations(services, query);
}

function deleteParticipations(
  services: ServerServices,
  query: Query<Participation>,
): Promise<void> {
  return processInBatches(services, query, (transaction, documents) => {
    for (const document of documents) {
      const participation = parseOrReport(document);
      transaction.delete(document.ref);
      if (participation?.status === 'going' && participation.userId !== participation.hostId) {
        transaction.update(getCollection(services, EVENTS).doc(participation.eventId), {
          participantCount: FieldValue.increment(-1),
        });
      }
    }
  });
}
