import { CONFIRMATIONS, deriveConfirmedMark } from '@/domain/events/confirmation';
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
  const earlierPosts = await transaction.get(
    getCollection(services, POSTS)
      .where('eventId', '==', eventId)
      .where('authorId', '==', authorId)
      .limit(1),
  );
  if (!participation?.checkIn || !earlierPosts.empty) return noLink;
  return { eventId, confirmedMark: await readConfirmedMark(services, transaction, post) };
}

export async function readConfirmedMark(
  services: ServerServices,
  transaction: Transaction,
  post: EventPost,
): Promise<Post['confirmedMark']> {
  if (post.eventId === null) return null;
  const id = getParticipationId(post.eventId, post.authorId);
  return deriveConfirmedMark(post, await readDocument(services, transaction, CONFIRMATIONS, id));
}
