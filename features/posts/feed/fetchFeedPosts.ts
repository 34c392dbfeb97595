import { query, startAfter } from 'firebase/firestore';
import type { Post } from '@/domain/posts/post';
import { DEFAULT_PAGE_SIZE, fetchPage, type ResultPage } from '@/shared/firebase/fetchPage';
import type { FirebaseClients } from '@/shared/firebase/firebaseClients';
import {
  buildPostsQuery,
  getFallbackFeed,
  matchesFeed,
  type FeedDescriptor,
} from './feedDescriptor';
import { getSortValues, parseCursor, type FeedEntry } from './feedEntry';

const AUTHOR_PAGE_SIZE = 10;

type PostPage = ResultPage<Post & FeedEntry, FeedEntry>;

/** Fetches the page after `cursor`. The fallback feed, if any, fills the last page and continues it. */
export async function fetchFeedPosts(
  firebase: FirebaseClients,
  descriptor: FeedDescriptor,
  cursor: FeedEntry | null,
): Promise<PostPage> {
  const pageSize = descriptor.scope === 'author' ? AUTHOR_PAGE_SIZE : DEFAULT_PAGE_SIZE;
  const page: PostPage = cursor?.isFallback
    ? { items: [], nextCursor: null }
    : await fetchPosts(firebase, descriptor, cursor, pageSize);
  const fallbackFeed = getFallbackFeed(descriptor);
  if (page.nextCursor || !fallbackFeed) return page;

  const fallbackPage = await fetchPosts(
    firebase,
    fallbackFeed,
    cursor?.isFallback ? cursor : null,
    pageSize - page.items.length,
  );
  // Firestore cannot exclude an array element in a query.
  const fallbackPosts = fallbackPage.items.filter((post) => !matchesFeed(descriptor, post));
  const items = [...page.items, ...fallbackPosts.map((post) => ({ ...post, isFallback: true }))];
  const nextCursor = fallbackPage.nextCursor && { ...fallbackPage.nextCursor, isFallback: true };

  // A list that gains no row would not request another page.
  return items.length === 0 && nextCursor
    ? fetchFeedPosts(firebase, descriptor, nextCursor)
    : { items, nextCursor };
}

async function fetchPosts(
  firebase: FirebaseClients,
  descriptor: FeedDescriptor,
  cursor: FeedEntry | null,
  pageSize: number,
): Promise<PostPage> {
  const allPosts = buildPostsQuery(firebase, descriptor);
  const remainder = cursor
    ? query(allPosts, startAfter(...getSortValues(descriptor, cursor)))
    : allPosts;
  const { items, nextCursor } = await fetchPage(remainder, null, pageSize);
  return { items, nextCursor: parseCursor(nextCursor) };
}
