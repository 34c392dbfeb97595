import { getPendingCelebrations, type Celebration } from '@/domain/celebrations/celebrations';
import { useStatistics } from '@/features/users/hooks/useStatistics';
import { useCurrentUser } from '@/shared/account/currentUser';
import { useShownCelebrations } from './useShownCelebrations';

interface PendingCelebrations {
  celebrations: Celebration[];
  markShown: (celebrationIds: string[]) => void;
}

/** Derives them from the user's rank, their statistics and the stored ids: two documents. */
export function usePendingCelebrations(): PendingCelebrations {
  const { id, rank } = useCurrentUser();
  const { data: statistics } = useStatistics(id);
  const { shownIds, markShown } = useShownCelebrations();
  const celebrations =
    statistics && shownIds ? getPendingCelebrations(rank, statistics, shownIds) : [];
  return { celebrations, markShown };
}
