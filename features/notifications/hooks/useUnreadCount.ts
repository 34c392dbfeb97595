import { useEffect } from 'react';
import { useBlockedUserIds } from '@/features/safety/hooks/useBlockedUserIds';
import { useAccount } from '@/shared/account/account';
import { useLivePages } from '@/shared/query/pagedItems';
import { buildUnreadPagesQuery } from '../services/notificationRepository';
import { omitBlockedActors } from '../services/omitBlockedActors';

// Each counted notification costs one read at every launch.
export const MAX_EXACT_UNREAD_COUNT = 5;

/** Counts unread notifications. A result above MAX_EXACT_UNREAD_COUNT is a lower bound. */
export function useUnreadCount(): number {
  const {
    items = [],
    hasNextPage,
    loadNextPage,
  } = useLivePages(buildUnreadPagesQuery(useAccount(), MAX_EXACT_UNREAD_COUNT + 1));
  const unreadCount = omitBlockedActors(items, useBlockedUserIds()).length;

  // Blocked users' rows can fill a page.
  const needsNextPage = hasNextPage && unreadCount <= MAX_EXACT_UNREAD_COUNT;
  useEffect(() => {
    if (needsNextPage) loadNextPage();
  }, [needsNextPage, loadNextPage, items.length]);
  return unreadCount;
}
