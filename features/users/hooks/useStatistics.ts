import { useCallback, useEffect } from 'react';
import type { Statistics } from '@/domain/users/statistics';
import { useAccount } from '@/shared/account/account';
import { convertToApiError } from '@/shared/firebase/convertToApiError';
import {
  useSubscription,
  type Subscribe,
  type Subscription,
} from '@/shared/firebase/useSubscription';
import { userKeys } from '../queryKeys';
import { watchStatistics } from '../services/userRepository';

/** Subscribes to a user's statistics. Firestore shares one listener between the callers for a user. */
export function useStatistics(userId: string): Subscription<Statistics> {
  const { firebase, queryClient } = useAccount();
  const statistics = useSubscription(
    useCallback<Subscribe<Statistics>>(
      (observer) => watchStatistics(firebase, userId, observer),
      [firebase, userId],
    ),
  );
  const { error } = statistics;
  const isDenied = error !== undefined && convertToApiError(error).code === 'permission-denied';

  // The rules deny a hidden user's statistics, so the cached profile is outdated.
  useEffect(() => {
    if (isDenied) void queryClient.invalidateQueries({ queryKey: userKeys.byId(userId) });
  }, [isDenied, queryClient, userId]);

  return statistics;
}
