import { useCallback, useEffect } from 'react';
import {
  DAILY_POST_COUNTS,
  getPublishedTodayCount,
  type DailyPostCount,
} from '@/domain/posts/dailyPostCounts';
import { useAccount } from '@/shared/account/account';
import { getCollection, watchDocument } from '@/shared/firebase/firestoreReads';
import { useSubscription, type Subscribe } from '@/shared/firebase/useSubscription';
import { useStoredValue } from '@/shared/storage/useStoredValue';
import { useNow } from '@/shared/time/useNow';
import { SAVED_DAILY_POST_COUNT, saveDailyPostCount } from './dailyPostCount';

/** Returns how many posts the user has published on this JST day, or `null` while unknown. */
export function usePublishedTodayCount(): number | null {
  const account = useAccount();
  const now = useNow();
  const subscribe = useCallback<Subscribe<DailyPostCount | null>>(
    (observer) =>
      watchDocument(getCollection(account.firebase, DAILY_POST_COUNTS), account.uid, observer),
    [account],
  );
  const { value: liveCount } = useSubscription(subscribe);
  const savedCount = useStoredValue(SAVED_DAILY_POST_COUNT);

  useEffect(() => {
    if (liveCount) void saveDailyPostCount(account, liveCount);
  }, [account, liveCount]);

  if (liveCount !== undefined) return getPublishedTodayCount(liveCount ?? undefined, now);
  return savedCount ? getPublishedTodayCount(savedCount, now) : null;
}
