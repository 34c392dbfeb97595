import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getPendingCelebrations, type Celebration } from '@/domain/celebrations/celebrations';
import { useStatistics } from '@/features/users/hooks/useStatistics';
import { useAccount } from '@/shared/account/account';
import { useCurrentUser } from '@/shared/account/currentUser';
import { useLiveQuery } from '@/shared/query/useLiveQuery';
import { buildCelebrationsQuery, saveShownIds } from './celebrationRepository';

interface PendingCelebrations {
  celebrations: Celebration[];
  markShown: (celebrationIds: string[]) => void;
}

/** Derives them from the user's rank, their statistics and the stored ids: two documents. */
export function usePendingCelebrations(): PendingCelebrations {
  const account = useAccount();
  const { rank, status } = useCurrentUser();
  const { data: statistics } = useStatistics(account.uid);
  const storedIds = useLiveQuery(buildCelebrationsQuery(account)).data?.shownIds;
  // Advances the queue while the write is pending, and after it has failed.
  const [localIds, setLocalIds] = useState<string[]>([]);
  const { mutate: markShown } = useMutation({
    mutationFn: (celebrationIds: string[]) => saveShownIds(account, celebrationIds),
    onMutate: (celebrationIds) => setLocalIds((ids) => [...ids, ...celebrationIds]),
  });

  const celebrations =
    status === 'active' && statistics && storedIds
      ? getPendingCelebrations(rank, statistics, [...storedIds, ...localIds])
      : [];
  return { celebrations, markShown };
}
