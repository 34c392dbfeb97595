import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '@/domain/api/errors';
import { listAreaCodes } from '@/domain/areas/areas';
import { EVENTS, type GroupEvent } from '@/domain/events/event';
import type { EventContent } from '@/domain/events/eventInput';
import { getJstDate } from '@/domain/time/calendar';
import type { Transaction } from 'firebase-admin/firestore';
import { attachUploads } from '../media/attachUploads';
import { getCollection } from '../runtime/database';
import { saveChanges } from '../runtime/saveChanges';
import type { ServerServices } from '../runtime/services';
import { assertNoBlockedTerm } from '../safety/assertNoBlockedTerm';
import { assertNotHidden, assertUpcoming, assertValidStart } from './eventAssertions';
import { addEventJob } from './eventJobs';

/** A change of one of these notifies the participants. */
const NOTIFIED_FIELDS = ['startsAt', 'minutes', 'place'] as const;

type ContentFields = Omit<EventContent, 'landmark' | 'meetingPoint'> &
  Pick<GroupEvent, 'place' | 'areaCodes' | 'date'>;

export function buildContentFields({
  landmark,
  meetingPoint,
  ...fields
}: EventContent): ContentFields {
  return {
    ...fields,
    place: { label: meetingPoint, landmark, isNearby: false },
    areaCodes: listAreaCodes(landmark),
    date: getJstDate(fields.startsAt),
  };
}

/** Validates and writes a new or edited event. It reads and then writes. */
export async function saveEventContent(
  services: ServerServices,
  transaction: Transaction,
  { before, after }: { before?: GroupEvent; after: GroupEvent },
): Promise<void> {
  const { id, title, description, place, groupName, capacity, participantCount } = after;
  const now = services.getNow();
  if (before) {
    assertNotHidden(before);
    assertUpcoming(before, now);
  }
  if (!isDeepStrictEqual(before?.startsAt, after.startsAt)) assertValidStart(after.startsAt, now);
  // Walk-ins can exceed an unchanged capacity.
  if (capacity !== null && capacity !== before?.capacity && capacity < participantCount) {
    throw new ApiError(
      'event-capacity-too-low',
      `capacity (${capacity}) is below participantCount (${participantCount})`,
      { participantCount },
    );
  }
  await assertNoBlockedTerm(services, title, description, place.label, groupName);
  await attachUploads(services, transaction, {
    ownerId: after.hostId,
    target: { type: 'event', id },
    urls: after.coverUrl === null ? [] : [after.coverUrl],
    previousUrls: before?.coverUrl ? [before.coverUrl] : [],
  });

  saveChanges(transaction, getCollection(services, EVENTS).doc(id), { before, after });
  if (before && NOTIFIED_FIELDS.some((field) => !isDeepStrictEqual(before[field], after[field]))) {
    addEventJob(services, transaction, { eventId: id, change: { kind: 'changed' } });
  }
}
