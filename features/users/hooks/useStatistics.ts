import type { Statistics } from '@/domain/users/statistics';
import { useAccount } from '@/shared/account/account';
import { useLiveQuery, type LiveResult } from '@/shared/query/useLiveQuery';
import { buildStatisticsQuery } from '../services/userRepository';

export function useStatistics(userId: string): LiveResult<Statistics> {
  return useLiveQuery(buildStatisticsQuery(useAccount(), userId));
}
