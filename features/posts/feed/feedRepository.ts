import type { QueryKey } from '@tanstack/react-query';
import { endBefore, limit, query } from 'firebase/firestore';
import type { Post } from '@/domain/posts/post';
import type { Block } from '@/domain/safety/block';
import { buildBlocksQuery } from '@/features/safety/services/blockRepository';
import { userCache } from '@/features/users/services/userRepository';
import type { Account } from '@/shared/account/account';
import type { ResultPage } from '@/shared/firebase/fetchPage';
import { watchDocuments } from '@/shared/firebase/firestoreReads';
import type { LiveQuery } from '@/shared/query/liveQuery';
import type { PagedData, PagedQuery } from '@/shared/query/usePagedQuery';
import { likeCache } from '../likes/likeRepository';
import { postCache } from '../services/postRepository';
import {
  buildPostsQuery,
  getFallbackFeed,
  matchesFeed,
  type FeedDescriptor,
} from './feedDescriptor';
import { feedEntrySchema, getSortValues, type FeedEntry } from './feedEntry';
import { fetchFeedPosts } from './fetchFeedPosts';

export const FEED_ROOT_KEY = ['feed'];

export type FeedData = PagedData<FeedEntry, FeedEntry>;

export function getFeedKey(descriptor: FeedDescriptor): QueryKey {
  return [...FEED_ROOT_KEY, descriptor];
}

export function getFirstPageEntries(account: Account, descriptor: FeedDescriptor): FeedEntry[] {
  return getLoadedPages(account, descriptor)[0]?.items ?? [];
}

function getLoadedPages({ queryClient }: Account, descriptor: FeedDescriptor): FeedData['pages'] {
  return queryClient.getQueryData<FeedData>(getFeedKey(descriptor))?.pages ?? [];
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
  const { items: posts, nextCursor } = await fetchFeedPosts(account.firebase, descriptor, cursor);

  for (const post of posts) postCache.setValue(account, post.id, post);
  // A profile's rows show neither their author nor a heart.
  if (descriptor.scope !== 'author') {
    const authorIds = posts.map((post) => post.authorId);
    const postIds = posts.map((post) => post.id);
    await Promise.all([
      userCache.preloadValues(account, authorIds),
      likeCache.preloadValues(account, postIds),
    ]);
  }
  if (!cursor)
    account.queryClient.setQueryData(buildNewerPostQuery(account, descriptor).queryKey, null);

  // A post that has moved out of a town since the town's page is also in the fallback feed.
  const loadedPages = cursor ? getLoadedPages(account, descriptor) : [];
  const loadedIds = new Set(loadedPages.flatMap((page) => page.items).map(({ id }) => id));
  const newPosts = posts.filter(({ id }) => !loadedIds.has(id));
  return { items: newPosts.map((post) => feedEntrySchema.parse(post)), nextCursor };
}

/** Has the newest post above the fetched page that the feed lacks, or `null`. */
export function buildNewerPostQuery(
  account: Account,
  descriptor: FeedDescriptor,
): LiveQuery<Post | null> {
  return {
    queryKey: ['newerPost', descriptor],
    subscribe({ onValue, onError }) {
      const entries = getFirstPageEntries(account, descriptor);
      const prependedIds = entries.filter(({ isPrepended }) => isPrepended).map(({ id }) => id);
      const firstEntry = entries.find(({ isPrepended }) => !isPrepended);
      const allPosts = buildPostsQuery(account.firebase, descriptor);
      const newerPosts =
        firstEntry && !firstEntry.isFallback
          ? query(allPosts, endBefore(...getSortValues(descriptor, firstEntry)))
          : allPosts;
      const unsubscribe = watchDocuments(query(newerPosts, limit(prependedIds.length + 1)), {
        onValue(posts) {
          const post = posts.find(({ id }) => !prependedIds.includes(id));
          // Waiting for the next render would cost a read for each post of a burst.
          if (post && isOtherVisibleAuthor(account, post.authorId)) unsubscribe();
          onValue(post ?? null);
        },
        onError,
      });
      return unsubscribe;
    },
  };
}

function isOtherVisibleAuthor(account: Account, authorId: string): boolean {
  const blocks = account.queryClient.getQueryData<Block[]>(buildBlocksQuery(account).queryKey);
  return authorId !== account.uid && !blocks?.some(({ userIds }) => userIds.includes(authorId));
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
      ({ id, createdAt, isFallback }) =>
        id !== post.id && (isFallback || createdAt <= post.createdAt),
    );
    if (!firstPage || !isNewest || descriptor.scope === 'author') continue;

    if (!matchesFeed(descriptor, post)) {
      const fallbackFeed = getFallbackFeed(descriptor);
      // A stale feed restarts when the member next arrives at its top.
      if (fallbackFeed && matchesFeed(fallbackFeed, post))
        queryClient.setQueryData(queryKey, data, { updatedAt: 0 });
      continue;
    }

    const items = [{ ...feedEntrySchema.parse(post), isPrepended: true }, ...firstPage.items];
    queryClient.setQueryData(
      queryKey,
      { ...data, pages: [{ ...firstPage, items }, ...laterPages] },
      { updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt },
    );
  }
}
