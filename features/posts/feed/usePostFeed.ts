import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import type { Post } from '@/domain/posts/post';
import { useBlockedUserIds } from '@/features/safety/hooks/useBlockedUserIds';
import { userCache } from '@/features/users/services/userRepository';
import { useAccount, type Account } from '@/shared/account/account';
import { useVisibleItems, type PagedItems } from '@/shared/query/pagedItems';
import { restartPagedQuery, usePagedQuery } from '@/shared/query/usePagedQuery';
import { likeCache } from '../likes/likeRepository';
import { postCache } from '../services/postRepository';
import type { FeedDescriptor } from './feedDescriptor';
import type { FeedEntry } from './feedEntry';
import { buildFeedQuery, getFirstPageEntries } from './feedRepository';
import { useFeedUpdates } from './useFeedUpdates';

const SCROLLED_OFFSET = 40;

export interface PostFeed extends PagedItems<Post> {
  /** The first of `items` that comes from the fallback feed. */
  firstFallbackId: string | undefined;
  hasNewerPost: boolean;
  /** Call it together with a scroll to the top. */
  showNewerPosts: () => void;
  /** For the list. A scrolled feed is never replaced. */
  onScroll: ScrollViewProps['onScroll'];
}

/** Returns a feed's visible posts, without blocked authors'. Its list adds usePostListeners. */
export function usePostFeed(descriptor: FeedDescriptor): PostFeed {
  const account = useAccount();
  const blockedIds = useBlockedUserIds();
  const [isScrolled, setIsScrolled] = useState(false);
  const feedQuery = buildFeedQuery(account, descriptor);
  const entries = usePagedQuery(feedQuery);

  const items = entries.items ?? getPlaceholderEntries(account, descriptor);
  const posts = useQueries({
    queries: (items ?? []).map(({ id }) => postCache.buildQuery(account, id)),
    combine: selectVisiblePosts,
  });
  const feed = useVisibleItems(
    { ...entries, items },
    posts.filter((post) => !blockedIds.has(post.authorId)),
  );

  const hasNewerPost = useFeedUpdates(descriptor, {
    isSettled: entries.items !== undefined && !entries.isRestarting,
    isEmpty: feed.items?.length === 0,
    isScrolled,
  });

  const fallbackIds = new Set(items?.filter(({ isFallback }) => isFallback).map(({ id }) => id));

  return {
    ...feed,
    // Placeholder entries are not the end of the feed.
    ...(!entries.items && { hasNextPage: true, isLoadingNextPage: entries.isRestarting }),
    firstFallbackId: feed.items?.find(({ id }) => fallbackIds.has(id))?.id,
    hasNewerPost,
    showNewerPosts() {
      // A scrolled feed restarts on reaching its top.
      if (!isScrolled) void restartPagedQuery(account.queryClient, feedQuery);
    },
    refreshItems() {
      userCache.expireValues(account);
      likeCache.expireValues(account);
      entries.refreshItems();
    },
    onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > SCROLLED_OFFSET),
  };
}

function selectVisiblePosts(results: UseQueryResult<Post | null>[]): Post[] {
  return results.flatMap(({ data: post }) => (post?.status === 'visible' ? post : []));
}

/** Until a category has loaded, which it cannot offline, it shows its share of the unfiltered feed. */
function getPlaceholderEntries(
  account: Account,
  descriptor: FeedDescriptor,
): FeedEntry[] | undefined {
  if (!('category' in descriptor)) return undefined;
  const entries = getFirstPageEntries(account, { ...descriptor, category: null }).filter(
    ({ id }) => postCache.getValue(account, id)?.category === descriptor.category,
  );
  return entries.length > 0 ? entries : undefined;
}
