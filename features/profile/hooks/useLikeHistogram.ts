import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { LikeHistogram } from '@/domain/users/likeHistogram';
import { useAccount } from '@/shared/account/account';
import { fetchLikeHistogram } from '../services/profileRepository';

const STALE_TIME_MS = 60 * 60_000;

export function useLikeHistogram(): UseQueryResult<LikeHistogram> {
  const { firebase } = useAccount();
  return useQuery({
    queryKey: ['likeHistogram'],
    queryFn: () => fetchLikeHistogram(firebase),
    staleTime: STALE_TIME_MS,
  });
}
