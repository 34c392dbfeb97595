import { DAILY_POST_COUNTS, type DailyPostCount } from '@/domain/posts/dailyPostCounts';
import type { Account } from '@/shared/account/account';
import { fetchDocument, getCollection } from '@/shared/firebase/firestoreReads';

/** The device's copy, from which the points preview applies the daily cap offline. */
export const SAVED_DAILY_POST_COUNT = {
  name: 'dailyPostCount',
  version: 1,
  schema: DAILY_POST_COUNTS.schema,
};

export function saveDailyPostCount({ storage }: Account, count: DailyPostCount): Promise<void> {
  return storage.write(SAVED_DAILY_POST_COUNT, count);
}

/** Updates the device's copy. After a failed read it stays outdated until New Post opens online. */
export async function syncDailyPostCount(account: Account): Promise<void> {
  const counts = getCollection(account.firebase, DAILY_POST_COUNTS);
  const count = await fetchDocument(counts, account.uid).catch(() => null);
  if (count) await saveDailyPostCount(account, count);
}
