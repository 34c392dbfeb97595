import {
  OWN_STATISTICS,
  ownStatisticsSchema,
  type OwnStatistics,
} from '@/domain/users/ownStatistics';
import type { Account } from '@/shared/account/account';
import { applyDefault, getCollection, watchDocument } from '@/shared/firebase/firestoreReads';
import type { LiveQuery } from '@/shared/query/liveQuery';
import type { PersistedQuery } from '@/shared/query/queryPersistence';

const OWN_STATISTICS_KEY = ['ownStatistics'];

export const PERSISTED_OWN_STATISTICS: PersistedQuery = {
  rootKey: OWN_STATISTICS_KEY,
  schema: ownStatisticsSchema,
  listKeys: () => [OWN_STATISTICS_KEY],
};

export function buildOwnStatisticsQuery({ firebase, uid }: Account): LiveQuery<OwnStatistics> {
  return {
    queryKey: OWN_STATISTICS_KEY,
    subscribe: (observer) =>
      watchDocument(
        getCollection(firebase, OWN_STATISTICS),
        uid,
        applyDefault(observer, ownStatisticsSchema.parse({})),
      ),
  };
}
