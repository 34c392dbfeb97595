import { documentId, orderBy, query, where, type Query } from 'firebase/firestore';
import { CONFIRMATIONS, confirmationSchema, type Confirmation } from '@/domain/events/confirmation';
import {
  getPeriodAt,
  getPeriodRange,
  shiftPeriod,
  splitIntoMonths,
  type Period,
} from '@/domain/history/period';
import type { DateRange } from '@/domain/posts/activityDate';
import { POSTS, postSchema, type Post } from '@/domain/posts/post';
import type { Account } from '@/shared/account/account';
import { fetchPage } from '@/shared/firebase/fetchPage';
import { getCollection, type Observer } from '@/shared/firebase/firestoreReads';
import { watchPages } from '@/shared/firebase/watchPages';
import type { LiveQuery } from '@/shared/query/liveQuery';
import type { PersistedQuery } from '@/shared/query/queryPersistence';
import type { PagedQuery } from '@/shared/query/usePagedQuery';
import { getNow } from '@/shared/time/clock';

// The largest list that the security rules allow.
const MAX_PAGE_SIZE = 100;
// Each start parses the saved months before its first screen.
const SAVED_MONTH_OFFSETS = [0, -1, -2];

// watchPages tells rows apart by `id`.
const confirmationRowSchema = confirmationSchema.transform((row) => ({ ...row, id: row.eventId }));

type Author = Pick<Account, 'firebase' | 'uid'>;

/** No feed has private posts, so History is what keeps them available offline. */
export const PERSISTED_HISTORY: PersistedQuery[] = [
  {
    rootKey: ['periodPosts'],
    schema: postSchema.array(),
    listKeys: (account) =>
      listSavedMonths().map((month) => buildPeriodPostsQuery(account, month).queryKey),
  },
  {
    rootKey: ['periodConfirmations'],
    schema: confirmationSchema.array(),
    listKeys: (account) =>
      listSavedMonths().map((month) => buildPeriodConfirmationsQuery(account, month).queryKey),
  },
];

function listSavedMonths(): Period[] {
  return SAVED_MONTH_OFFSETS.map((offset) => shiftPeriod(getPeriodAt(getNow()), offset));
}

/** All of the author's visible, private and hidden posts in `period`, newest activity first. */
export function buildPeriodPostsQuery(author: Author, period: Period): LiveQuery<Post[]> {
  return {
    queryKey: ['periodPosts', period],
    subscribe(observer) {
      // A listener per month, so that a year loads in parallel and a change re-reads little.
      const months = splitIntoMonths(period).reverse();
      const sources = months.map((month) => buildPostsQuery(author, getPeriodRange(month)));
      return watchAllRows(sources, observer);
    },
  };
}

export function buildPeriodConfirmationsQuery(
  author: Author,
  period: Period,
): LiveQuery<Confirmation[]> {
  return {
    queryKey: ['periodConfirmations', period],
    subscribe: (observer) =>
      watchAllRows([buildConfirmationsQuery(author, getPeriodRange(period))], observer),
  };
}

/** The same posts as buildPeriodPostsQuery has, fetched once, for a `range` of any length. */
export function buildRangePostsQuery(author: Author, range: DateRange): PagedQuery<Post> {
  return {
    queryKey: ['rangePosts', range],
    fetchItems: (cursor) => fetchPage(buildPostsQuery(author, range), cursor, MAX_PAGE_SIZE),
  };
}

export function buildRangeConfirmationsQuery(
  author: Author,
  range: DateRange,
): PagedQuery<Confirmation> {
  return {
    queryKey: ['rangeConfirmations', range],
    fetchItems: (cursor) =>
      fetchPage(buildConfirmationsQuery(author, range), cursor, MAX_PAGE_SIZE),
  };
}

/** Reports the rows of all `sources` in order, once each has loaded its last page. */
function watchAllRows<Row extends { id: string }>(
  sources: Query<Row>[],
  { onValue, onError }: Observer<Row[]>,
): () => void {
  const rowsBySource: (Row[] | undefined)[] = sources.map(() => undefined);

  function receiveRows(index: number, rows: Row[]): void {
    rowsBySource[index] = rows;
    if (!rowsBySource.every((sourceRows) => sourceRows !== undefined)) return;
    // A re-dated post is in two sources until both listeners have reported.
    const rowsById = new Map(rowsBySource.flat().map((row) => [row.id, row]));
    onValue([...rowsById.values()]);
  }

  function unsubscribeAll(): void {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  const unsubscribers = sources.map((orderedQuery, index) =>
    watchPages(
      { orderedQuery, pageSize: MAX_PAGE_SIZE / 2 },
      {
        onValue: (pages) =>
          pages.hasNextPage ? pages.loadNextPage() : receiveRows(index, pages.items),
        onError: (error) => {
          unsubscribeAll();
          onError(error);
        },
      },
    ),
  );
  return unsubscribeAll;
}

function buildPostsQuery({ firebase, uid }: Author, range: DateRange): Query<Post> {
  return query(
    getCollection(firebase, POSTS),
    where('authorId', '==', uid),
    where('status', 'in', ['visible', 'private', 'hidden']),
    where('activityDate', '>=', range.firstDate),
    where('activityDate', '<=', range.lastDate),
    orderBy('activityDate', 'desc'),
    orderBy('createdAt', 'desc'),
    orderBy(documentId(), 'desc'),
  );
}

function buildConfirmationsQuery(
  { firebase, uid }: Author,
  range: DateRange,
): Query<Confirmation & { id: string }> {
  return query(
    getCollection(firebase, { path: CONFIRMATIONS.path, schema: confirmationRowSchema }),
    where('userId', '==', uid),
    where('activityDate', '>=', range.firstDate),
    where('activityDate', '<=', range.lastDate),
    orderBy('activityDate', 'desc'),
  );
}
