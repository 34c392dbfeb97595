import { ApiError } from '@/domain/api/errors';
import { EVENTS, type GroupEvent } from '@/domain/events/event';
import {
  getParticipationId,
  PARTICIPATIONS,
  type Participation,
} from '@/domain/events/participation';
import { getEventEnd } from '@/domain/events/schedule';
import { BLOCKS, getBlockId } from '@/domain/safety/block';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { getCollection, readDocument } from '../runtime/database';
import { saveChanges } from '../runtime/saveChanges';
import type { ServerServices } from '../runtime/services';

export function readParticipation(
  services: ServerServices,
  transaction: Transaction,
  eventId: string,
  userId: string,
): Promise<Participation | undefined> {
  return readDocument(services, transaction, PARTICIPATIONS, getParticipationId(eventId, userId));
}

/** Builds the participation of a member who joins at `joinedAt`. */
export function buildParticipation(
  event: GroupEvent,
  userId: string,
  joinedAt: Date,
  wrongCodes: string[] = [],
): Participation {
  return {
    eventId: event.id,
    userId,
    hostId: event.hostId,
    status: 'going',
    endsAt: getEventEnd(event),
    joinedAt,
    checkIn: null,
    wrongCodes,
  };
}

/** Writes a participation, and changes the event's `participantCount` in the same commit. */
export function saveParticipation(
  services: ServerServices,
  transaction: Transaction,
  { before, after }: { before?: Participation; after: Participation },
): void {
  const { eventId, userId, hostId } = after;
  const id = getParticipationId(eventId, userId);
  saveChanges(transaction, getCollection(services, PARTICIPATIONS).doc(id), { before, after });

  const difference = Number(after.status === 'going') - Number(before?.status === 'going');
  if (difference === 0 || userId === hostId) return;
  transaction.update(getCollection(services, EVENTS).doc(eventId), {
    participantCount: FieldValue.increment(difference),
  });
}

export function endParticipation(
  services: ServerServices,
  transaction: Transaction,
  before: Participation,
  status: 'not-going' | 'removed' = 'not-going',
): void {
  saveParticipation(services, transaction, { before, after: { ...before, status, checkIn: null } });
}

/** Locks both possible blocks, so that a join cannot commit after a new block's trigger has run. */
export async function assertCanParticipate(
  services: ServerServices,
  transaction: Transaction,
  { userId, hostId, status }: Participation,
): Promise<void> {
  if (status === 'removed') {
    throw new ApiError('participant-removed', `the host has removed userId (${userId})`);
  }
  const blocks = getCollection(services, BLOCKS);
  const snapshots = await transaction.getAll(
    blocks.doc(getBlockId(userId, hostId)),
    blocks.doc(getBlockId(hostId, userId)),
  );
  if (snapshots.some(({ exists }) => exists)) {
    throw new ApiError('blocked', `userId (${userId}) and hostId (${hostId}) have a block`);
  }
}
