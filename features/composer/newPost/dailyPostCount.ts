import { noop } from '@tanstack/react-query';
import { DAILY_POST_COUNTS, type DailyPostCount } from '@/domain/posts/dailyPostCounts';
import type { Account } from '@/shared/account/account';
import { fetchDocument, getCollection } from '@/shared/firebase/firestoreReads';
import { buildDocumentQuery, type LiveQuery } from '@/shared/query/liveQuery';
import type { PersistedQuery } from '@/shared/query/queryPersistence';

const QUERY_KEY = ['dailyPostCount'];

/** The points preview applies the daily cap offline too. */
export const PERSISTED_DAILY_POST_COUNT: PersistedQuery = {
  rootKey: QUERY_KEY,
  schema: DAILY_POST_COUNTS.schema.nullable(),
  listKeys: () => [QUERY_KEY],
};

export function buildDailyPostCountQuery({
  firebase,
  uid,
}: Account): LiveQuery<DailyPostCount | null> {
  return {
    ...buildDocumentQuery(firebase, QUERY_KEY, DAILY_POST_COUNTS, uid, null),
    queryFn: () => fetchDocument(getCollection(firebase, DAILY_POST_COUNTS), uid),
  };
}

/** After a failed read, the count stays outdated until New Post opens online. */
export function refetchDailyPostCount(account: Account): void {
  account.queryClient.query({ ...buildDailyPostCountQuery(account), staleTime: 0 }).catch(noop);
}
