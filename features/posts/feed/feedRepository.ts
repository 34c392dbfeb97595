import type { QueryKey } from '@tanstack/react-query';
import { endBefore, limit, query, startAfter } from 'firebase/firestore';
import type { z } from 'zod';
import { postSchema, type Post } from '@/domain/posts/post';
import { userCache } from '@/features/users/services/userRepository';
import type { Account } from '@/shared/account/account';
import {
  DEFAULT_PAGE_SIZE,
  fetchPage,
  type PageCursor,
  type ResultPage,
} from '@/shared/firebase/fetchPage';
import { watchDocuments } from '@/shared/firebase/firestoreReads';
import type { LiveQuery } from '@/shared/query/liveQuery';
import type { PagedData, PagedQuery } from '@/shared/query/usePagedQuery';
import { likeCache } from '../likes/likeRepository';
import { postCache } from '../services/postRepository';
import { acceptsNewPost, buildPostsQuery, type FeedDescriptor } from './feedDescriptor';

const AUTHOR_PAGE_SIZE = 10;

export const FEED_ROOT_KEY = ['feed'];

/** A post's position in a feed, which is also a page's cursor. postCache holds its content. */
export const feedEntrySchema = postSchema.pick({ id: true, activityDate: true, createdAt: true });
type FeedEntry = z.infer<typeof feedEntrySchema>;
export type FeedData = PagedData<FeedEntry, FeedEntry>;

export function getFeedKey(descriptor: FeedDescriptor): QueryKey {
  return [...FEED_ROOT_KEY, descriptor];
}

export function getFirstPageEntries(
  { queryClient }: Account,
  descriptor: FeedDescriptor,
): FeedEntry[] {
  return queryClient.getQueryData<FeedData>(getFeedKey(descriptor))?.pages[0]?.items ?? [];
}

export function buildFeedQuery(
  account: Account,
  descriptor: FeedDescriptor,
): PagedQuery<FeedEntry, FeedEntry> {
  return {
    queryKey: getFeedKey(descriptor),
    fetchItems: (cursor) => fetchFeedPage(account, descriptor, cursor),
  };
}

/** Fetches a page, and caches all that its cards show: one batch of authors, one of likes. */
async function fetchFeedPage(
  account: Account,
  descriptor: FeedDescriptor,
  cursor: FeedEntry | null,
): Promise<ResultPage<FeedEntry, FeedEntry>> {
  const isAuthorFeed = descriptor.scope === 'author';
  const allPosts = buildPostsQuery(account.firebase, descriptor);
  const remainder = cursor
    ? query(allPosts, startAfter(...getSortValues(descriptor, cursor)))
    : allPosts;
  const { items: posts, nextCursor } = await fetchPage(
    remainder,
    null,
    isAuthorFeed ? AUTHOR_PAGE_SIZE : DEFAULT_PAGE_SIZE,
  );

  for (const post of posts) postCache.setValue(account, post.id, post);
  // A profile's rows show neither their author nor a heart.
  if (!isAuthorFeed) {
    const authorIds = posts.map((post) => post.authorId);
    const postIds = posts.map((post) => post.id);
    await Promise.all([
      userCache.preloadValues(account, authorIds),
      likeCache.preloadValues(account, postIds),
    ]);
  }
  if (!cursor)
    account.queryClient.setQueryData(buildNewerPostQuery(account, descriptor).queryKey, null);
  return {
    items: posts.map((post) => feedEntrySchema.parse(post)),
    nextCursor: parseCursor(nextCursor),
  };
}

/** Has the newest post above the loaded feed, or `null`. */
export function buildNewerPostQuery(
  account: Account,
  descriptor: FeedDescriptor,
): LiveQuery<Post | null> {
  return {
    queryKey: ['newerPost', descriptor],
    subscribe({ onValue, onError }) {
      const [firstEntry] = getFirstPageEntries(account, descriptor);
      const allPosts = buildPostsQuery(account.firebase, descriptor);
      const newerPosts = firstEntry
        ? query(allPosts, endBefore(...getSortValues(descriptor, firstEntry)))
        : allPosts;
      return watchDocuments(query(newerPosts, limit(1)), {
        onValue: ([post]) => onValue(post ?? null),
        onError,
      });
    },
  };
}

/** Inserts the account's new `post` at the top of each loaded feed that it belongs to. */
export function prependOwnPost(account: Account, post: Post): void {
  const { queryClient } = account;
  if (!postCache.getValue(account, post.id)) postCache.setValue(account, post.id, post);
  likeCache.setValue(account, post.id, false);

  for (const [queryKey, data] of queryClient.getQueriesData<FeedData>({
    queryKey: FEED_ROOT_KEY,
  })) {
    const [firstPage, ...laterPages] = data?.pages ?? [];
    // Only getFeedKey builds these keys.
    const descriptor = queryKey[1] as FeedDescriptor;
    const isNewest = firstPage?.items.every(
      ({ id, createdAt }) => id !== post.id && createdAt <= post.createdAt,
    );
    if (!firstPage || !isNewest || !acceptsNewPost(descriptor, post)) continue;

    const items = [feedEntrySchema.parse(post), ...firstPage.items];
    queryClient.setQueryData(
      queryKey,
      { ...data, pages: [{ ...firstPage, items }, ...laterPages] },
      { updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt },
    );
  }
}

function getSortValues(
  { scope }: FeedDescriptor,
  { activityDate, createdAt, id }: FeedEntry,
): unknown[] {
  return scope === 'author' ? [activityDate, createdAt, id] : [createdAt, id];
}

/** Reads single fields, because the document as a whole may be unreadable. */
function parseCursor(document: PageCursor): FeedEntry | null {
  if (!document) return null;
  const fields = Object.keys(feedEntrySchema.shape).map((field): unknown[] => [
    field,
    document.get(field),
  ]);
  return feedEntrySchema.parse(Object.fromEntries(fields));
}
