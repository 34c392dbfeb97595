import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { User } from '@/domain/users/user';
import { userKeys } from '@/features/users/queryKeys';
import { preloadUsers } from '@/features/users/services/userCache';
import { useAccount, type Account } from '@/shared/account/account';
import type { PagedItems } from '@/shared/firebase/usePagedQuery';
import { useOutgoingBlockIds } from './useBlockedUserIds';

/** Returns the ids of the users whom the account blocks, by name, as a single page. */
export function useBlockedUsers(): PagedItems<string> {
  const account = useAccount();
  const blockedIds = useOutgoingBlockIds();
  const {
    data: sortedIds,
    error,
    refetch,
  } = useQuery({
    queryKey: ['blockedUsers', blockedIds],
    queryFn: () => sortByName(account, blockedIds),
    placeholderData: keepPreviousData,
  });

  return {
    items: sortedIds?.filter((userId) => blockedIds.includes(userId)),
    error,
    isRefreshing: false,
    isLoadingNextPage: false,
    refreshItems: () => void refetch(),
    loadNextPage: () => undefined,
    retryRequest: () => void refetch(),
  };
}

async function sortByName(account: Account, userIds: string[]): Promise<string[]> {
  await preloadUsers(account, userIds);
  const getName = (userId: string): string =>
    account.queryClient.getQueryData<User | null>(userKeys.byId(userId))?.displayName ?? '';
  return [...userIds].sort((first, second) => getName(first).localeCompare(getName(second)));
}
