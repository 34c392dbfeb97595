import type { User } from '@/domain/users/user';
import type { Account } from '@/shared/account/account';
import { userKeys } from '../queryKeys';
import { fetchUsers } from './userRepository';

export const USER_STALE_TIME_MS = 5 * 60_000;

export function cacheUsers({ queryClient }: Account, users: User[]): void {
  // An author who scrolls back into view offline cannot be fetched again.
  queryClient.setQueryDefaults(userKeys.all, { gcTime: Infinity });
  for (const user of users) queryClient.setQueryData(userKeys.byId(user.id), user);
}

/** Marks every cached user as stale, so that the next page refetches its own in one batch. */
export function expireUsers({ queryClient }: Account): void {
  void queryClient.invalidateQueries({ queryKey: userKeys.all, refetchType: 'none' });
}

/** Fetches the missing and stale users of a page in one batch, so that its rows need no read. */
export async function preloadUsers(account: Account, userIds: string[]): Promise<void> {
  const staleIds = userIds.filter((userId) => {
    const state = account.queryClient.getQueryState(userKeys.byId(userId));
    return (
      !state?.data || state.isInvalidated || Date.now() - state.dataUpdatedAt > USER_STALE_TIME_MS
    );
  });
  const users = await fetchUsers(account, staleIds);
  cacheUsers(account, users);
  for (const userId of staleIds) {
    const isUnavailable = userId !== account.uid && !users.some(({ id }) => id === userId);
    if (isUnavailable) account.queryClient.setQueryData(userKeys.byId(userId), null);
  }
}
