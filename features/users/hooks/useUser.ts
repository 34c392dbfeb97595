import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { User } from '@/domain/users/user';
import { useAccount } from '@/shared/account/account';
import { userKeys } from '../queryKeys';
import { USER_STALE_TIME_MS } from '../services/userCache';
import { fetchUser } from '../services/userRepository';

/** Returns a user's current profile. A list calls preloadUsers first. */
export function useUser(
  userId: string,
  { staleTime = USER_STALE_TIME_MS }: { staleTime?: number } = {},
): UseQueryResult<User | null> {
  const { firebase } = useAccount();
  return useQuery({
    queryKey: userKeys.byId(userId),
    queryFn: () => fetchUser(firebase, userId),
    staleTime,
  });
}
