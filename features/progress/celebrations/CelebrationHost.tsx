import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { router } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { BadgeDefinition } from '@/domain/badges/badges';
import { getPendingCelebrations } from '@/domain/celebrations/celebrations';
import { useStatistics } from '@/features/users/hooks/useStatistics';
import { useAccount } from '@/shared/account/account';
import { useCurrentUser } from '@/shared/account/currentUser';
import { useInterruption } from '../interruptions/useInterruption';
import { getAwardStore } from '../points/showPointsToast';
import { BadgeUnlockBanner } from './BadgeUnlockBanner';
import { useShownCelebrations } from './useShownCelebrations';

/** Queues a new rank's screen, and one banner for all new badges. */
export function CelebrationHost(): ReactNode {
  const user = useCurrentUser();
  const { data: statistics } = useStatistics(user.id);
  const { shownIds, markShown } = useShownCelebrations();
  const celebrations =
    statistics && shownIds ? getPendingCelebrations(user.rank, statistics, shownIds) : [];
  const hasPointsToast = useStore(getAwardStore(useAccount()), (state) => state.isToastVisible);
  const [visibleBadges, setVisibleBadges] = useState<BadgeDefinition[]>([]);
  const ranks = celebrations.filter((celebration) => celebration.type === 'rank');
  const badges = celebrations.filter((celebration) => celebration.type === 'badge');

  function startCelebrations(started: { id: string }[]): void {
    markShown(started.map(({ id }) => id));
    void notificationAsync(NotificationFeedbackType.Success);
  }

  useInterruption('rank', ranks.length > 0, (endInterruption) => {
    startCelebrations(ranks);
    router.navigate('/rank-up');
    endInterruption();
  });

  const endBadgeInterruption = useInterruption('badges', badges.length > 0, () => {
    startCelebrations(badges);
    setVisibleBadges(badges.map(({ badge }) => badge));
  });

  const closeBanner = useCallback(() => {
    setVisibleBadges([]);
    endBadgeInterruption();
  }, [setVisibleBadges, endBadgeInterruption]);

  // A later post's toast suspends the banner, which it would cover.
  if (visibleBadges.length === 0 || hasPointsToast) return null;
  return <BadgeUnlockBanner badges={visibleBadges} onClose={closeBanner} />;
}
