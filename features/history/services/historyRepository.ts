import {
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Query,
} from 'firebase/firestore';
import { getPeriodRange, splitIntoMonths, type Period } from '@/domain/history/period';
import { POSTS, type Post } from '@/domain/posts/post';
import type { Account } from '@/shared/account/account';
import { getCollection, watchDocuments, type Observer } from '@/shared/firebase/firestoreReads';

// The largest list of posts that the security rules allow.
const PAGE_SIZE = 100;

type Author = Pick<Account, 'firebase' | 'uid'>;

/**
 * Subscribes to all of the author's visible and hidden posts in `period`, newest activity first. Each
 * month has its own listener, so that a year loads in parallel and a change re-reads little.
 */
export function watchPeriodPosts(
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
    watchAllPages(buildMonthQuery(author, month), {
      onValue: (posts) => receiveMonth(index, posts),
      onError: (error) => {
        unsubscribeAll();
        onError(error);
      },
    }),
  );
  return unsubscribeAll;
}

function buildMonthQuery({ firebase, uid }: Author, month: Period): Query<Post> {
  const { firstDate, lastDate } = getPeriodRange(month);
  return query(
    getCollection(firebase, POSTS),
    where('authorId', '==', uid),
    where('status', 'in', ['visible', 'hidden']),
    where('activityDate', '>=', firstDate),
    where('activityDate', '<=', lastDate),
    orderBy('activityDate', 'desc'),
    orderBy('createdAt', 'desc'),
    orderBy(documentId(), 'desc'),
    limit(PAGE_SIZE),
  );
}

/** Subscribes to `pageQuery` and, while its page is full, the pages after it. */
function watchAllPages(pageQuery: Query<Post>, { onValue, onError }: Observer<Post[]>): () => void {
  let unsubscribeFromRest: (() => void) | undefined;

  function receivePage(page: Post[]): void {
    const lastPost = page[PAGE_SIZE - 1];
    const unsubscribeFromPreviousRest = unsubscribeFromRest;
    if (lastPost) {
      const cursor = startAfter(lastPost.activityDate, lastPost.createdAt, lastPost.id);
      unsubscribeFromRest = watchAllPages(query(pageQuery, cursor), {
        onValue: (rest) => onValue([...page, ...rest]),
        onError,
      });
    } else {
      onValue(page);
    }
    // Unsubscribing last lets the SDK keep an unchanged query open, without reading it again.
    unsubscribeFromPreviousRest?.();
  }

  const unsubscribeFromPage = watchDocuments(pageQuery, { onValue: receivePage, onError });
  return () => {
    unsubscribeFromPage();
    unsubscribeFromRest?.();
  };
}
