import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { userCache } from '@/features/users/services/userRepository';
import { useAccount } from '@/shared/account/account';
import { DEFAULT_PAGE_SIZE } from '@/shared/firebase/fetchPage';
import { buildSinglePage, type PagedItems } from '@/shared/query/pagedItems';
import { useOutgoingBlockIds } from './useBlockedUserIds';

/** Pages the ids of the users whom the account blocks, latest first, and caches their profiles. */
export function useBlockedUsers(): PagedItems<string> {
  const account = useAccount();
  const blockedIds = useOutgoingBlockIds();
  const [maxCount, setMaxCount] = useState(DEFAULT_PAGE_SIZE);
  const latestIds = blockedIds.slice(-maxCount).reverse();
  const {
    data: loadedIds,
    error,
    isPlaceholderData,
    refetch,
  } = useQuery({
    queryKey: ['blockedUsers', latestIds],
    queryFn: () => userCache.preloadValues(account, latestIds).then(() => latestIds),
    placeholderData: keepPreviousData,
  });
  const data = loadedIds?.filter((userId) => blockedIds.includes(userId));
  const hasNextPage = data !== undefined && data.length < blockedIds.length;

  return {
    ...buildSinglePage({ data, error, retry: () => void refetch() }),
    hasNextPage,
    isLoadingNextPage: hasNextPage && isPlaceholderData,
    loadNextPage() {
      if (hasNextPage) setMaxCount(data.length + DEFAULT_PAGE_SIZE);
    },
  };
}
