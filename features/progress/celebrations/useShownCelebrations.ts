import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '@/shared/account/account';
import { useCurrentUser } from '@/shared/account/currentUser';
import { useLiveQuery } from '@/shared/query/useLiveQuery';
import { buildCelebrationsQuery, saveShownIds } from './celebrationRepository';

interface ShownCelebrations {
  /** `undefined` while nothing can be celebrated: before they load, and for an inactive user. */
  shownIds: string[] | undefined;
  markShown: (celebrationIds: string[]) => void;
}

/** Returns the celebrations that the account has seen on any device. */
export function useShownCelebrations(): ShownCelebrations {
  const account = useAccount();
  const { status } = useCurrentUser();
  const storedIds = useLiveQuery(buildCelebrationsQuery(account)).data?.shownIds;
  // Advances the queue while the write is pending, and after it has failed.
  const [localIds, setLocalIds] = useState<string[]>([]);
  const { mutate: markShown } = useMutation({
    mutationFn: (celebrationIds: string[]) => saveShownIds(account, celebrationIds),
    onMutate: (celebrationIds) => setLocalIds((ids) => [...ids, ...celebrationIds]),
  });

  const shownIds = status === 'active' && storedIds ? [...storedIds, ...localIds] : undefined;
  return { shownIds, markShown };
}
