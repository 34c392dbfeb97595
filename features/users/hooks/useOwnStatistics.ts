import type { OwnStatistics } from '@/domain/users/ownStatistics';
import { useAccount } from '@/shared/account/account';
import { useLiveQuery, type LiveResult } from '@/shared/query/useLiveQuery';
import { buildOwnStatisticsQuery } from '../services/ownStatisticsRepository';

/** Returns the totals of the account's public and private posts. */
export function useOwnStatistics(): LiveResult<OwnStatistics> {
  return useLiveQuery(buildOwnStatisticsQuery(useAccount()));
}
