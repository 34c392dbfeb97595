import { useEffect, useMemo } from 'react';
import type { Post } from '@/domain/posts/post';
import { useBlockedUserIds } from '@/features/safety/hooks/useBlockedUserIds';
import { hasNewerPosts, TIMELINE_PAGE_SIZE } from '../services/timelinePages';
import type { Timeline } from '../services/timelineStore';

/** Returns `timeline` without blocked authors. The store keeps their posts as paging cursors. */
export function useUnblockedTimeline(timeline: Timeline): Timeline {
  const { posts, pendingPage, hasNextPage, isLoadingNextPage, nextPageError, loadNextPage } =
    timeline;
  const blockedIds = useBlockedUserIds();
  const unblockedPosts = useMemo(
    () => excludeAuthors(posts ?? [], blockedIds),
    [posts, blockedIds],
  );

  // A fully filtered page adds no row, so the list would never ask for the next one.
  const lastPage = posts?.slice(-TIMELINE_PAGE_SIZE) ?? [];
  const needsNextPage = hasNextPage && excludeAuthors(lastPage, blockedIds).length === 0;
  useEffect(() => {
    if (needsNextPage && !isLoadingNextPage && !nextPageError) void loadNextPage();
  }, [needsNextPage, isLoadingNextPage, nextPageError, loadNextPage]);

  if (needsNextPage && unblockedPosts.length === 0) {
    return { ...timeline, posts: null, error: timeline.error ?? nextPageError };
  }
  const hasPendingPosts = hasNewerPosts(
    unblockedPosts,
    excludeAuthors(pendingPage ?? [], blockedIds),
  );
  return {
    ...timeline,
    posts: posts && unblockedPosts,
    pendingPage: hasPendingPosts ? pendingPage : null,
  };
}

function excludeAuthors(posts: Post[], authorIds: ReadonlySet<string>): Post[] {
  return posts.filter((post) => !authorIds.has(post.authorId));
}
