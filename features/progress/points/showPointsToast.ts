import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { createStore } from 'zustand';
import { EARNING_POSTS_PER_DAY } from '@/domain/points/activityPoints';
import { defineAccountValue, type Account } from '@/shared/account/account';
import { showToast } from '@/shared/components/ui/toastStore';
import { i18n } from '@/shared/i18n/i18n';

interface Award {
  postId: string;
  pointsAwarded: number;
}

/** The latest award, which PointsPill animates. */
export const getAwardStore = defineAccountValue(() => createStore<{ award?: Award }>(() => ({})));

/** Tells the user what a published post has earned. */
export function showPointsToast(account: Account, award: Award): void {
  if (award.pointsAwarded === 0) {
    showToast(i18n.t('composer.cappedToast', { limit: EARNING_POSTS_PER_DAY }), 'info');
    return;
  }
  void notificationAsync(NotificationFeedbackType.Success);
  showToast(i18n.t('units.pointsEarned', { count: award.pointsAwarded }), 'points');
  getAwardStore(account).setState({ award });
}
