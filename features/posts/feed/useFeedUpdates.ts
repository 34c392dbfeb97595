import { hashKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useBlockedUserIds } from '@/features/safety/hooks/useBlockedUserIds';
import { useAccount } from '@/shared/account/account';
import { useIsScreenActive } from '@/shared/navigation/useIsScreenActive';
import { useIsOnline } from '@/shared/network/connectivity';
import { useListeners, useLiveQuery } from '@/shared/query/useLiveQuery';
import { restartPagedQuery } from '@/shared/query/usePagedQuery';
import type { FeedDescriptor } from './feedDescriptor';
import { buildFeedQuery, buildNewerPostQuery, prependOwnPost } from './feedRepository';

const STALE_TIME_MS = 5 * 60_000;

interface FeedStatus {
  /** The first page has arrived, and is not being replaced. */
  isSettled: boolean;
  isEmpty: boolean;
  isScrolled: boolean;
}

/**
 * Returns whether a newer post exists. The first one ends the listener, so an open feed costs the
 * same at any rate of posts. An outdated feed restarts when the user arrives at its top.
 */
export function useFeedUpdates(
  descriptor: FeedDescriptor,
  { isSettled, isEmpty, isScrolled }: FeedStatus,
): boolean {
  const account = useAccount();
  const isActive = useIsScreenActive();
  const isOnline = useIsOnline();
  const blockedIds = useBlockedUserIds();

  const newerPostQuery = buildNewerPostQuery(account, descriptor);
  const { data: newerPost } = useLiveQuery(newerPostQuery, { isEnabled: false });
  const ownPost = newerPost?.authorId === account.uid ? newerPost : null;
  const hasNewerPost = Boolean(newerPost && !ownPost && !blockedIds.has(newerPost.authorId));
  // A profile learns of new posts from its statistics.
  const isListening = isActive && isSettled && !hasNewerPost && descriptor.scope !== 'author';
  useListeners(isListening ? [newerPostQuery] : []);

  useEffect(() => {
    if (ownPost) prependOwnPost(account, ownPost);
  }, [account, ownPost]);

  /** Returns a function that cancels the restart, whose result would move a scrolled list. */
  const restartIfOutdated = useEffectEvent(() => {
    const { queryClient } = account;
    const feedQuery = buildFeedQuery(account, descriptor);
    const state = queryClient.getQueryState(feedQuery.queryKey);
    const isStale = state?.data !== undefined && Date.now() - state.dataUpdatedAt > STALE_TIME_MS;
    if (!hasNewerPost && !isStale) return undefined;

    let isPending = true;
    void restartPagedQuery(queryClient, feedQuery).then(() => (isPending = false));
    return () => {
      if (isPending) void queryClient.cancelQueries({ queryKey: feedQuery.queryKey, exact: true });
    };
  });

  const isAtTop = isActive && isOnline && !isScrolled;
  const hasFirstPost = isEmpty && hasNewerPost;
  const descriptorHash = hashKey([descriptor]);
  useEffect(() => (isAtTop ? restartIfOutdated() : undefined), [isAtTop, descriptorHash]);
  useEffect(() => {
    if (hasFirstPost) restartIfOutdated();
  }, [hasFirstPost]);

  return hasNewerPost && isSettled;
}
