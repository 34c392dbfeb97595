import { useIsFocused } from 'expo-router';
import { useLayoutEffect } from 'react';
import { getCaseReviewStore } from '@/features/safety/services/caseReview';
import { useAccount } from '@/shared/account/account';

/** Lifts blocks on the screens above the queue, so that nobody can block a moderator out of a case. */
export function useCaseReview(): void {
  const store = getCaseReviewStore(useAccount());
  const isFocused = useIsFocused();
  // A layout effect, so that the opened screen never paints as unavailable.
  useLayoutEffect(() => {
    store.setState({ isReviewing: !isFocused });
    return () => store.setState({ isReviewing: false });
  }, [store, isFocused]);
}
