import { useCallback } from 'react';
import type { Statistics } from '@/domain/users/statistics';
import { useAccount } from '@/shared/account/account';
import {
  useSubscription,
  type Subscribe,
  type Subscription,
} from '@/shared/firebase/useSubscription';
import { watchStatistics } from '../services/userRepository';

/** Follows a user's statistics. Firestore shares one listener between the callers for a user. */
export function useStatistics(userId: string): Subscription<Statistics> {
  const { firebase } = useAccount();
  return useSubscription(
    useCallback<Subscribe<Statistics>>(
      (observer) => watchStatistics(firebase, userId, observer),
      [firebase, userId],
    ),
  );
}
