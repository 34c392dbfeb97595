import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { listActiveDates } from '@/domain/habits/activeDays';
import {
  listMonthlyCelebrations,
  type MonthlyCelebration,
} from '@/domain/habits/monthlyCelebrations';
import { getJstDate } from '@/domain/time/calendar';
import { getOutbox } from '@/features/composer/outbox/outboxStore';
import { useShownCelebrations } from '@/features/progress/celebrations/useShownCelebrations';
import { useInterruption } from '@/features/progress/interruptions/useInterruption';
import { useOwnStatistics } from '@/features/users/hooks/useOwnStatistics';
import { useAccount } from '@/shared/account/account';
import { useIsOnline } from '@/shared/network/connectivity';
import { useNow } from '@/shared/time/useNow';
import { RecapSheet } from './RecapSheet';

/** Queues each new stamp's screen and last month's recap, once per account. */
export function MonthlyCelebrationHost(): ReactNode {
  const today = getJstDate(useNow());
  const isOnline = useIsOnline();
  // The recap's sheet would cover the Undo button.
  const canUndo = useStore(getOutbox(useAccount()), ({ undoableIds }) => undoableIds.length > 0);
  const { data: statistics } = useOwnStatistics();
  const { shownIds, markShown } = useShownCelebrations();
  const [isRecapOpen, setIsRecapOpen] = useState(false);

  function isPending(celebration: MonthlyCelebration | undefined): boolean {
    return (
      celebration !== undefined && shownIds !== undefined && !shownIds.includes(celebration.id)
    );
  }

  // Queued posts do not count here, because they can still be undone or rejected.
  const celebrations = statistics
    ? listMonthlyCelebrations(today, listActiveDates(statistics))
    : [];
  const stamp = celebrations.filter(({ type }) => type === 'stamp').find(isPending);
  const recap = celebrations.find(({ type }) => type === 'recap');

  useInterruption('challenge', stamp !== undefined, (endInterruption) => {
    endInterruption();
    if (!stamp) return;
    markShown([stamp.id]);
    void notificationAsync(NotificationFeedbackType.Success);
    router.navigate({ pathname: '/stamp-earned', params: { month: stamp.challenge.month } });
  });

  const endRecap = useInterruption('recap', isPending(recap) && isOnline && !canUndo, () => {
    if (recap) markShown([recap.id]);
    setIsRecapOpen(true);
  });

  function closeRecap(): void {
    setIsRecapOpen(false);
    endRecap();
  }

  return (
    recap && <RecapSheet challenge={recap.challenge} isVisible={isRecapOpen} onClose={closeRecap} />
  );
}
