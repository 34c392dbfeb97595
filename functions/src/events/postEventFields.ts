import {
  CONFIRMATIONS,
  deriveConfirmedMark,
  type Confirmation,
} from '@/domain/events/confirmation';
import { getParticipationId } from '@/domain/events/participation';
import { POSTS, type Post } from '@/domain/posts/post';
import type { Transaction } from 'firebase-admin/firestore';
import { getCollection, readDocument } from '../runtime/database';
import type { ServerServices } from '../runtime/services';
import { readParticipation } from './participations';

type EventPost = Pick<Post, 'authorId' | 'eventId' | 'activityDate' | 'category' | 'minutes'>;

/**
 * Links a new post to its event if the author checked in and has no other post about it. Otherwise
 * the post is published without the link, so that a queued post is never lost.
 */
export async function readEventLink(
  services: ServerServices,
  transaction: Transaction,
  post: EventPost,
): Promise<Pick<Post, 'eventId' | 'confirmedMark'>> {
  const { authorId, eventId } = post;
  const noLink = { eventId: null, confirmedMark: null };
  if (eventId === null) return noLink;

  const participation = await readParticipation(services, transaction, eventId, authorId);
  const confirmation = await readConfirmation(services, transaction, post);
  const earlierPosts = await transaction.get(
    getCollection(services, POSTS)
      .where('eventId', '==', eventId)
      .where('authorId', '==', authorId)
      .limit(1),
  );
  // Deleting the host's account deletes the participation, but not the confirmation.
  const hasAttended = Boolean(participation?.checkIn ?? confirmation);
  if (!hasAttended || !earlierPosts.empty) return noLink;
  return { eventId, confirmedMark: deriveConfirmedMark(post, confirmation) };
}

export async function readConfirmedMark(
  services: ServerServices,
  transaction: Transaction,
  post: EventPost,
): Promise<Post['confirmedMark']> {
  return deriveConfirmedMark(post, await readConfirmation(services, transaction, post));
}

async function readConfirmation(
  services: ServerServices,
  transaction: Transaction,
  { eventId, authorId }: EventPost,
): Promise<Confirmation | undefined> {
  if (eventId === null) return undefined;
  return readDocument(services, transaction, CONFIRMATIONS, getParticipationId(eventId, authorId));
}
