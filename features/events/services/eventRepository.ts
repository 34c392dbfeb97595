import { limit, orderBy, query, where, type Query } from 'firebase/firestore';
import { EVENTS, type GroupEvent } from '@/domain/events/event';
import type { DateRange } from '@/domain/posts/activityDate';
import type { Category } from '@/domain/posts/categories';
import { getJstDayStart, shiftDate } from '@/domain/time/calendar';
import type { Account } from '@/shared/account/account';
import { fetchInBatches } from '@/shared/firebase/fetchInBatches';
import { DEFAULT_PAGE_SIZE, fetchPage } from '@/shared/firebase/fetchPage';
import { getCollection, watchDocument } from '@/shared/firebase/firestoreReads';
import { defineEntityCache, type EntityCache } from '@/shared/query/entityCache';
import type { LiveQuery } from '@/shared/query/liveQuery';
import type { PagedQuery } from '@/shared/query/usePagedQuery';

export const EVENT_LIST_KEY = ['eventList'];

/** Holds `null` for an event that the account cannot read. */
export const eventCache: EntityCache<GroupEvent | null> = defineEntityCache('event', fetchEvents);

async function fetchEvents(
  { firebase, uid }: Account,
  eventIds: string[],
): Promise<(GroupEvent | null)[]> {
  const collection = getCollection(firebase, EVENTS);
  const visibleEvents = await fetchInBatches(eventIds, (ids) =>
    query(collection, where('status', '==', 'visible'), where('id', 'in', ids), limit(ids.length)),
  );
  const ownHiddenEvents = await fetchInBatches(
    eventIds.filter((eventId) => !visibleEvents.some(({ id }) => id === eventId)),
    (ids) =>
      query(collection, where('hostId', '==', uid), where('id', 'in', ids), limit(ids.length)),
  );
  const events = [...visibleEvents, ...ownHiddenEvents];
  return eventIds.map((eventId) => events.find(({ id }) => id === eventId) ?? null);
}

export function buildLiveEventQuery(
  account: Account,
  eventId: string,
): LiveQuery<GroupEvent | null> {
  return {
    ...eventCache.buildQuery(account, eventId),
    subscribe: (observer) =>
      watchDocument(getCollection(account.firebase, EVENTS), eventId, observer),
    // The rules deny a missing event, and another member's hidden one.
    deniedData: null,
  };
}

export interface EventFilter {
  /** `null` selects all of Japan. */
  areaCode: string | null;
  category: Category | null;
  dates: DateRange;
}

/** Pages hold ids, and eventCache holds the events. */
export function buildEventListQuery(
  account: Account,
  filter: EventFilter,
  pageSize: number = DEFAULT_PAGE_SIZE,
): PagedQuery<{ id: string }> {
  return {
    queryKey: [...EVENT_LIST_KEY, filter, pageSize],
    async fetchItems(cursor) {
      const page = await fetchPage(buildMatchingEvents(account, filter), cursor, pageSize);
      for (const event of page.items) eventCache.setValue(account, event.id, event);
      return { ...page, items: page.items.map(({ id }) => ({ id })) };
    },
  };
}

function buildMatchingEvents(
  { firebase }: Account,
  { areaCode, category, dates }: EventFilter,
): Query<GroupEvent> {
  const scheduledEvents = query(
    getCollection(firebase, EVENTS),
    where('status', '==', 'visible'),
    where('state', '==', 'scheduled'),
    where('startsAt', '>=', getJstDayStart(dates.firstDate)),
    where('startsAt', '<', getJstDayStart(shiftDate(dates.lastDate, 1))),
  );
  const areaEvents = areaCode
    ? query(scheduledEvents, where('areaCodes', 'array-contains', areaCode))
    : scheduledEvents;
  const categoryEvents = category
    ? query(areaEvents, where('category', '==', category))
    : areaEvents;
  return query(categoryEvents, orderBy('startsAt'));
}
