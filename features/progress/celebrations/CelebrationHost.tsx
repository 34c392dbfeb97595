import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { router, useIsFocused } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { BadgeDefinition } from '@/domain/badges/badges';
import { useToastStore } from '@/shared/components/ui/toastStore';
import { BadgeUnlockBanner } from './BadgeUnlockBanner';
import { useCelebrationQueue } from './useCelebrationQueue';

// Statistics can change before createPost returns. The delay lets the points toast start first.
const START_DELAY_MS = 1_200;

/** Shows pending celebrations one at a time, while a tab is on screen and no toast is. */
export function CelebrationHost(): ReactNode {
  const { nextCelebration, markShown } = useCelebrationQueue();
  const [visibleBadge, setVisibleBadge] = useState<BadgeDefinition | null>(null);
  const hideBadge = useCallback(() => setVisibleBadge(null), []);
  const isTabFocused = useIsFocused();
  const hasToast = useToastStore((state) => state.toast !== null);
  const canStart = isTabFocused && !hasToast && !visibleBadge && nextCelebration !== undefined;

  const startCelebration = useEffectEvent(() => {
    if (!nextCelebration) return;
    markShown(nextCelebration.id);
    void notificationAsync(NotificationFeedbackType.Success);
    if (nextCelebration.type === 'rank') {
      router.navigate('/rank-up');
    } else {
      setVisibleBadge(nextCelebration.badge);
    }
  });

  useEffect(() => {
    if (!canStart) return;
    const timeout = setTimeout(() => startCelebration(), START_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [canStart]);

  return visibleBadge && <BadgeUnlockBanner badge={visibleBadge} onClose={hideBadge} />;
}
