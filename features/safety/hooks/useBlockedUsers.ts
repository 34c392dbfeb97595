import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { userCache } from '@/features/users/services/userRepository';
import { useAccount, type Account } from '@/shared/account/account';
import { buildSinglePage, type PagedItems } from '@/shared/query/pagedItems';
import { useOutgoingBlockIds } from './useBlockedUserIds';

/** Returns the ids of the users whom the account blocks, by name, as a single page. */
export function useBlockedUsers(): PagedItems<string> {
  const account = useAccount();
  const blockedIds = useOutgoingBlockIds();
  const sortedIds = useQuery({
    queryKey: ['blockedUsers', blockedIds],
    queryFn: () => sortByName(account, blockedIds),
    placeholderData: keepPreviousData,
  });

  const data = sortedIds.data?.filter((userId) => blockedIds.includes(userId));
  return buildSinglePage({ data, error: sortedIds.error, retry: () => void sortedIds.refetch() });
}

async function sortByName(account: Account, userIds: string[]): Promise<string[]> {
  await userCache.preloadValues(account, userIds);
  const getName = (userId: string): string =>
    userCache.getValue(account, userId)?.displayName ?? '';
  return [...userIds].sort((first, second) => getName(first).localeCompare(getName(second)));
}
