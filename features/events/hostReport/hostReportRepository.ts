import { limit, orderBy, query, where } from 'firebase/firestore';
import { EVENTS, type GroupEvent } from '@/domain/events/event';
import type { DateRange } from '@/domain/posts/activityDate';
import type { Post } from '@/domain/posts/post';
import { buildPostsQuery } from '@/features/posts/feed/feedDescriptor';
import { userCache } from '@/features/users/services/userRepository';
import type { Account } from '@/shared/account/account';
import { DEFAULT_PAGE_SIZE, fetchPage } from '@/shared/firebase/fetchPage';
import { fetchDocuments, getCollection } from '@/shared/firebase/firestoreReads';
import type { PagedQuery } from '@/shared/query/usePagedQuery';
import { buildGoingQuery } from '../checkIn/checkInRepository';

// The largest list that the security rules allow.
const MAX_PAGE_SIZE = 100;

/** The events that the account hosts: one by its id, or those of a range of dates. */
export function buildHostedEventsQuery(
  { firebase, uid }: Account,
  scope: { eventId: string } | DateRange,
): PagedQuery<GroupEvent> {
  const hostedEvents = query(getCollection(firebase, EVENTS), where('hostId', '==', uid));
  const source =
    'eventId' in scope
      ? query(hostedEvents, where('id', '==', scope.eventId))
      : query(
          hostedEvents,
          where('date', '>=', scope.firstDate),
          where('date', '<=', scope.lastDate),
          orderBy('date'),
        );
  return {
    queryKey: ['hostReportEvents', scope],
    fetchItems: (cursor) => fetchPage(source, cursor, MAX_PAGE_SIZE),
  };
}

/** Resolves to the display names of the checked-in members whose profiles are still visible. */
export async function fetchParticipantNames(account: Account, eventId: string): Promise<string[]> {
  const participations = await fetchDocuments(buildGoingQuery(account, eventId));
  const userIds = participations.flatMap(({ checkIn, userId }) => (checkIn ? userId : []));
  const users = await userCache.preloadValues(account, userIds);
  return users.flatMap((user) => (user && user.status !== 'deleted' ? user.displayName : []));
}

export function fetchLatestEventPosts({ firebase }: Account, eventId: string): Promise<Post[]> {
  const eventPosts = buildPostsQuery(firebase, { scope: 'event', eventId });
  return fetchDocuments(query(eventPosts, limit(DEFAULT_PAGE_SIZE)));
}
