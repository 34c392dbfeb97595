import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand';
import { EARNING_POSTS_PER_DAY } from '@/domain/points/activityPoints';
import type { Post } from '@/domain/posts/post';
import { defineAccountValue, type Account } from '@/shared/account/account';
import { hideToast } from '@/shared/components/ui/toastStore';
import { i18n } from '@/shared/i18n/i18n';

export interface Award extends Pick<Post, 'category' | 'audience' | 'pointsAwarded'> {
  postId: string;
}

interface AwardState {
  award?: Award;
  /** A post is being published, so its toast can start at any moment. */
  isPublishing: boolean;
  isToastVisible: boolean;
}

/** The latest post published in this run of the app, for PointsToastHost and PointsPill. */
export const getAwardStore = defineAccountValue(() =>
  createStore<AwardState>(() => ({ isPublishing: false, isToastVisible: false })),
);

/** Thanks the user for a published post, in place of any current toast. */
export function showPointsToast(account: Account, award: Award): void {
  hideToast();
  getAwardStore(account).setState({ award, isToastVisible: true });
  AccessibilityInfo.announceForAccessibility(Object.values(formatAward(award)).join('\n'));
}

/** `note` states why the post earned no points, and is `null` if it earned some. */
export function formatAward(award: Award): { title: string; thanks: string; note: string | null } {
  const thanks = i18n.t(`thanks.categories.${award.category}`);
  if (award.pointsAwarded > 0) {
    return {
      title: i18n.t('units.pointsEarned', { count: award.pointsAwarded }),
      thanks,
      note: null,
    };
  }
  const note =
    award.audience === 'private'
      ? i18n.t('thanks.private')
      : i18n.t('thanks.capped', { limit: EARNING_POSTS_PER_DAY });
  return { title: i18n.t('thanks.title'), thanks, note };
}
