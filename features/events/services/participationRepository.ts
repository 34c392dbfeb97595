import { limit, orderBy, query, where, type Query } from 'firebase/firestore';
import { PARTICIPATIONS, type Participation } from '@/domain/events/participation';
import { getJstDate, getJstDayStart } from '@/domain/time/calendar';
import type { Account } from '@/shared/account/account';
import { DEFAULT_PAGE_SIZE, fetchPage } from '@/shared/firebase/fetchPage';
import { getCollection, watchDocuments } from '@/shared/firebase/firestoreReads';
import type { LiveQuery } from '@/shared/query/liveQuery';
import type { PagedQuery } from '@/shared/query/usePagedQuery';
import { getNow } from '@/shared/time/clock';
import { EVENT_LIST_KEY, eventCache } from './eventRepository';

const MAX_UPCOMING_COUNT = 100;

export const UPCOMING_KEY = ['upcomingParticipations'];

/** The account's events from today on, soonest first. */
export function buildUpcomingQuery(account: Account): LiveQuery<Participation[]> {
  return {
    queryKey: UPCOMING_KEY,
    subscribe: (observer) =>
      watchDocuments(buildUpcomingParticipations(account, MAX_UPCOMING_COUNT), observer),
  };
}

/** Keeps the start of the cached upcoming list current, at a cost that its length does not raise. */
export function buildFirstUpcomingPageQuery(account: Account): LiveQuery<Participation[]> {
  return {
    queryKey: ['firstUpcomingPage'],
    subscribe: ({ onValue, onError }) =>
      watchDocuments(buildUpcomingParticipations(account, DEFAULT_PAGE_SIZE), {
        onValue(page) {
          replaceFirstUpcomingPage(account, page);
          onValue(page);
        },
        onError,
      }),
  };
}

function buildUpcomingParticipations(
  { firebase, uid }: Account,
  maxCount: number,
): Query<Participation> {
  return query(
    getCollection(firebase, PARTICIPATIONS),
    where('userId', '==', uid),
    where('status', '==', 'going'),
    where('endsAt', '>=', getTodayStart()),
    orderBy('endsAt'),
    limit(maxCount),
  );
}

function replaceFirstUpcomingPage({ queryClient }: Account, page: Participation[]): void {
  const pageEnd = page[DEFAULT_PAGE_SIZE - 1]?.endsAt;
  const pageIds = new Set(page.map(({ eventId }) => eventId));
  queryClient.setQueryData<Participation[]>(UPCOMING_KEY, (list = []) => [
    ...page,
    ...list.filter(({ eventId, endsAt }) => pageEnd && endsAt >= pageEnd && !pageIds.has(eventId)),
  ]);
}

/** The ids of the account's events before today, latest first. */
export function buildPastEventsQuery(account: Account): PagedQuery<{ id: string }> {
  return {
    queryKey: [...EVENT_LIST_KEY, 'past'],
    async fetchItems(cursor) {
      const page = await fetchPage(
        query(
          getCollection(account.firebase, PARTICIPATIONS),
          where('userId', '==', account.uid),
          where('status', '==', 'going'),
          where('endsAt', '<', getTodayStart()),
          orderBy('endsAt', 'desc'),
        ),
        cursor,
      );
      const eventIds = page.items.map(({ eventId }) => eventId);
      await eventCache.preloadValues(account, eventIds);
      return { ...page, items: eventIds.map((id) => ({ id })) };
    },
  };
}

function getTodayStart(): Date {
  return getJstDayStart(getJstDate(getNow()));
}

/** Also updates the cached upcoming list, so that an event opens offline as soon as it is joined. */
export function buildOwnParticipationQuery(
  account: Account,
  eventId: string,
): LiveQuery<Participation | null> {
  return {
    queryKey: ['participation', eventId],
    subscribe: ({ onValue, onError }) =>
      watchDocuments(
        query(
          getCollection(account.firebase, PARTICIPATIONS),
          where('userId', '==', account.uid),
          where('eventId', '==', eventId),
          limit(1),
        ),
        {
          onValue([participation]) {
            if (participation) updateUpcomingList(account, participation);
            onValue(participation ?? null);
          },
          onError,
        },
      ),
  };
}

function updateUpcomingList({ queryClient }: Account, participation: Participation): void {
  queryClient.setQueryData<Participation[]>(UPCOMING_KEY, (list = []) =>
    [...list.filter(({ eventId }) => eventId !== participation.eventId), participation]
      .filter(({ status, endsAt }) => status === 'going' && endsAt >= getTodayStart())
      .sort((first, second) => first.endsAt.getTime() - second.endsAt.getTime()),
  );
}
