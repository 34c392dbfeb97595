import { hashKey, useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { GroupEvent } from '@/domain/events/event';
import { useBlockedUserIds } from '@/features/safety/hooks/useBlockedUserIds';
import { useAccount } from '@/shared/account/account';
import { useIsScreenActive } from '@/shared/navigation/useIsScreenActive';
import { useVisibleItems, type PagedItems } from '@/shared/query/pagedItems';
import { usePagedQuery, type PagedQuery } from '@/shared/query/usePagedQuery';
import { eventCache } from '../services/eventRepository';

/** Returns those of the events that have loaded and that the account may see, in order. */
export function useEvents(eventIds: string[]): { events: GroupEvent[]; isLoading: boolean } {
  const account = useAccount();
  const blockedIds = useBlockedUserIds();
  const results = useQueries({ queries: eventIds.map((id) => eventCache.buildQuery(account, id)) });
  return {
    events: results.flatMap(({ data }) => (data && !blockedIds.has(data.hostId) ? data : [])),
    isLoading: results.some(({ isLoading }) => isLoading),
  };
}

/** Pages the events that `isListed` accepts. A stale list is refetched when its screen is shown. */
export function useEventList(
  listQuery: PagedQuery<{ id: string }>,
  isListed: (event: GroupEvent) => boolean = () => true,
): PagedItems<GroupEvent> {
  const { queryClient } = useAccount();
  const entries = usePagedQuery(listQuery);
  const { events } = useEvents(entries.items?.map(({ id }) => id) ?? []);
  const activeHash = useIsScreenActive() ? hashKey(listQuery.queryKey) : null;

  useEffect(() => {
    void queryClient.refetchQueries(
      { stale: true, predicate: ({ queryHash }) => queryHash === activeHash },
      { cancelRefetch: false },
    );
  }, [queryClient, activeHash]);

  return useVisibleItems(entries, events.filter(isListed));
}
