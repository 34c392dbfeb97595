import {
  OWN_STATISTICS,
  ownStatisticsSchema,
  type OwnStatistics,
} from '@/domain/users/ownStatistics';
import type { Account } from '@/shared/account/account';
import { buildDocumentQuery, type LiveQuery } from '@/shared/query/liveQuery';
import type { PersistedQuery } from '@/shared/query/queryPersistence';

const OWN_STATISTICS_KEY = ['ownStatistics'];

export const PERSISTED_OWN_STATISTICS: PersistedQuery = {
  rootKey: OWN_STATISTICS_KEY,
  schema: ownStatisticsSchema,
  listKeys: () => [OWN_STATISTICS_KEY],
};

export function buildOwnStatisticsQuery({ firebase, uid }: Account): LiveQuery<OwnStatistics> {
  return buildDocumentQuery(
    firebase,
    OWN_STATISTICS_KEY,
    OWN_STATISTICS,
    uid,
    ownStatisticsSchema.parse({}),
  );
}
