import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getPendingCelebrations, type Celebration } from '@/domain/celebrations/celebrations';
import { useStatistics } from '@/features/users/hooks/useStatistics';
import { useAccount } from '@/shared/account/account';
import { useCurrentUser } from '@/shared/account/currentUser';
import { useLiveQuery } from '@/shared/query/useLiveQuery';
import { buildCelebrationsQuery, saveShownId } from './celebrationRepository';

interface CelebrationQueue {
  nextCelebration: Celebration | undefined;
  markShown: (celebrationId: string) => void;
}

/** Derives the queue from the user's rank, their statistics and the stored ids: two documents. */
export function useCelebrationQueue(): CelebrationQueue {
  const account = useAccount();
  const { rank, status } = useCurrentUser();
  const { data: statistics } = useStatistics(account.uid);
  const storedIds = useLiveQuery(buildCelebrationsQuery(account)).data?.shownIds;
  // Advances the queue while the write is pending, and after it has failed.
  const [localIds, setLocalIds] = useState<string[]>([]);
  const { mutate: markShown } = useMutation({
    mutationFn: (celebrationId: string) => saveShownId(account, celebrationId),
    onMutate: (celebrationId) => setLocalIds((ids) => [...ids, celebrationId]),
  });

  const [nextCelebration] =
    status === 'active' && statistics && storedIds
      ? getPendingCelebrations(rank, statistics, [...storedIds, ...localIds])
      : [];
  return { nextCelebration, markShown };
}
