import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { User } from '@/domain/users/user';
import { fetchUsers } from '@/features/users/services/userRepository';
import { useAccount } from '@/shared/account/account';
import type { PagedItems } from '@/shared/firebase/usePagedQuery';
import { useOutgoingBlockIds } from './useBlockedUserIds';

/** Returns the profiles of the users whom the account blocks, by name, as a single page. */
export function useBlockedUsers(): PagedItems<User> {
  const account = useAccount();
  const blockedIds = useOutgoingBlockIds();
  const {
    data: users,
    error,
    refetch,
  } = useQuery({
    queryKey: ['blockedUsers', blockedIds],
    queryFn: () => fetchUsers(account, blockedIds),
    placeholderData: keepPreviousData,
  });

  return {
    items: users
      ?.filter((user) => blockedIds.includes(user.id))
      .sort((first, second) => first.displayName.localeCompare(second.displayName)),
    error,
    isRefreshing: false,
    isLoadingNextPage: false,
    refreshItems: () => void refetch(),
    loadNextPage: () => undefined,
    retryRequest: () => void refetch(),
  };
}
