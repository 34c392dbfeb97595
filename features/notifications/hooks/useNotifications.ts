import { useCallback, useEffect } from 'react';
import type { Notification } from '@/domain/notifications/notification';
import { useBlockedUserIds } from '@/features/safety/hooks/useBlockedUserIds';
import { useAccount } from '@/shared/account/account';
import type { PagedItems } from '@/shared/firebase/usePagedQuery';
import { useSubscription, type Subscribe } from '@/shared/firebase/useSubscription';
import type { LivePages } from '@/shared/firebase/watchPages';
import { useIsOnline } from '@/shared/network/connectivity';
import { watchNotificationPages } from '../services/notificationRepository';
import { omitBlockedActors } from '../services/omitBlockedActors';

export function useNotifications(): PagedItems<Notification> {
  const account = useAccount();
  const blockedUserIds = useBlockedUserIds();
  const isOnline = useIsOnline();
  const subscribe = useCallback<Subscribe<LivePages<Notification>>>(
    (observer) => watchNotificationPages(account, observer),
    [account],
  );
  const { value: pages, error, retry } = useSubscription(subscribe);
  const items = pages && omitBlockedActors(pages.items, blockedUserIds);

  // A filtered page adds no rows, so the list would not report its end again.
  const isLastRowFiltered = items?.at(-1)?.id !== pages?.items.at(-1)?.id;
  useEffect(() => {
    if (isLastRowFiltered) pages?.loadNextPage();
  }, [isLastRowFiltered, pages]);

  return {
    items: items?.length === 0 && pages?.hasNextPage ? undefined : items,
    error,
    isLoadingNextPage: isOnline && pages?.isLoadingNextPage === true,
    loadNextPage: () => pages?.loadNextPage(),
    retryRequest: retry,
    // The listeners keep the list current, so a pull has nothing to fetch.
    isRefreshing: false,
    refreshItems: () => {},
  };
}
