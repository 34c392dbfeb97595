import { documentId, orderBy, query, where, type Query } from 'firebase/firestore';
import { getPeriodAt, getPeriodRange, splitIntoMonths, type Period } from '@/domain/history/period';
import { POSTS, postSchema, type Post } from '@/domain/posts/post';
import type { Account } from '@/shared/account/account';
import { getCollection, type Observer } from '@/shared/firebase/firestoreReads';
import { watchPages } from '@/shared/firebase/watchPages';
import type { LiveQuery } from '@/shared/query/liveQuery';
import type { PersistedQuery } from '@/shared/query/queryPersistence';
import { getNow } from '@/shared/time/clock';

// Half of the largest list of posts that the security rules allow.
const PAGE_SIZE = 50;

type Author = Pick<Account, 'firebase' | 'uid'>;

/** No feed has private posts, so the current month is what keeps them available offline. */
export const PERSISTED_HISTORY: PersistedQuery = {
  rootKey: ['periodPosts'],
  schema: postSchema.array(),
  listKeys: (account) => [buildPeriodPostsQuery(account, getPeriodAt(getNow())).queryKey],
};

/** All of the author's visible, private and hidden posts in `period`, newest activity first. */
export function buildPeriodPostsQuery(author: Author, period: Period): LiveQuery<Post[]> {
  return {
    queryKey: ['periodPosts', period],
    subscribe: (observer) => watchPeriodPosts(author, period, observer),
  };
}

/** Each month has its own listener, so that a year loads in parallel and a change re-reads little. */
function watchPeriodPosts(
  author: Author,
  period: Period,
  { onValue, onError }: Observer<Post[]>,
): () => void {
  const months = splitIntoMonths(period).reverse();
  const postsByMonth: (Post[] | undefined)[] = months.map(() => undefined);

  function receiveMonth(index: number, posts: Post[]): void {
    postsByMonth[index] = posts;
    if (!postsByMonth.every((monthPosts) => monthPosts !== undefined)) return;
    // A re-dated post is in two months until both listeners have reported.
    const postsById = new Map(postsByMonth.flat().map((post) => [post.id, post]));
    onValue([...postsById.values()]);
  }

  function unsubscribeAll(): void {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  const unsubscribers = months.map((month, index) =>
    watchPages(
      { orderedQuery: buildMonthQuery(author, month), pageSize: PAGE_SIZE },
      {
        onValue: (pages) =>
          pages.hasNextPage ? pages.loadNextPage() : receiveMonth(index, pages.items),
        onError: (error) => {
          unsubscribeAll();
          onError(error);
        },
      },
    ),
  );
  return unsubscribeAll;
}

function buildMonthQuery({ firebase, uid }: Author, month: Period): Query<Post> {
  const { firstDate, lastDate } = getPeriodRange(month);
  return query(
    getCollection(firebase, POSTS),
    where('authorId', '==', uid),
    where('status', 'in', ['visible', 'private', 'hidden']),
    where('activityDate', '>=', firstDate),
    where('activityDate', '<=', lastDate),
    orderBy('activityDate', 'desc'),
    orderBy('createdAt', 'desc'),
    orderBy(documentId(), 'desc'),
  );
}
