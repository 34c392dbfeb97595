import { useCallback } from 'react';
import {
  DAILY_POST_COUNTS,
  getPublishedTodayCount,
  type DailyPostCount,
} from '@/domain/posts/dailyPostCounts';
import { useAccount } from '@/shared/account/account';
import { getCollection, watchDocument } from '@/shared/firebase/firestoreReads';
import { useSubscription, type Subscribe } from '@/shared/firebase/useSubscription';
import { useNow } from '@/shared/time/useNow';

/** Returns how many posts the user has published on this JST day, or `null` while unknown. */
export function usePublishedTodayCount(): number | null {
  const { firebase, uid } = useAccount();
  const now = useNow();
  const subscribe = useCallback<Subscribe<DailyPostCount | null>>(
    (observer) => watchDocument(getCollection(firebase, DAILY_POST_COUNTS), uid, observer),
    [firebase, uid],
  );
  const { value } = useSubscription(subscribe);
  return value === undefined ? null : getPublishedTodayCount(value ?? undefined, now);
}
