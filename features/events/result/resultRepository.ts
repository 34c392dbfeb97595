import { limit, query, where } from 'firebase/firestore';
import { CONFIRMATIONS, type Confirmation } from '@/domain/events/confirmation';
import { POSTS, type Post } from '@/domain/posts/post';
import { buildPostsQuery } from '@/features/posts/feed/feedDescriptor';
import type { Account } from '@/shared/account/account';
import { getCollection, watchDocuments } from '@/shared/firebase/firestoreReads';
import type { LiveQuery } from '@/shared/query/liveQuery';

/** Has at most one item. The rules deny a read by id of a missing document. */
export function buildOwnConfirmationQuery(
  { firebase, uid }: Account,
  eventId: string,
): LiveQuery<Confirmation[]> {
  return {
    queryKey: ['eventConfirmation', eventId],
    subscribe: (observer) =>
      watchDocuments(
        query(
          getCollection(firebase, CONFIRMATIONS),
          where('userId', '==', uid),
          where('eventId', '==', eventId),
          limit(1),
        ),
        observer,
      ),
  };
}

/** Has the account's post about the event, public or private, or nothing. */
export function buildOwnEventPostQuery(
  { firebase, uid }: Account,
  eventId: string,
): LiveQuery<Post[]> {
  return {
    queryKey: ['ownEventPost', eventId],
    subscribe: (observer) =>
      watchDocuments(
        query(
          getCollection(firebase, POSTS),
          where('authorId', '==', uid),
          where('eventId', '==', eventId),
          limit(1),
        ),
        observer,
      ),
  };
}

export function buildLatestEventPostsQuery(
  { firebase }: Account,
  eventId: string,
  maxCount: number,
): LiveQuery<Post[]> {
  return {
    queryKey: ['latestEventPosts', eventId, maxCount],
    subscribe: (observer) =>
      watchDocuments(
        query(buildPostsQuery(firebase, { scope: 'event', eventId }), limit(maxCount)),
        observer,
      ),
  };
}
