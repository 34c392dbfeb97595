import { router } from 'expo-router';
import type { NotificationTarget } from '@/domain/notifications/target';
import type { Account } from '@/shared/account/account';
import { markNotificationsRead } from './notificationRepository';

/** Marks a notification as read, and opens its target. */
export function openNotification(
  account: Account,
  notificationId: string,
  target: NotificationTarget,
): void {
  // A push can outlive its row. The write is then rejected, and nothing is left to mark.
  markNotificationsRead(account, [notificationId]).catch(() => {});

  switch (target.screen) {
    case 'profile':
      // From a stacked screen, a tab's path would push a second copy of all the tabs.
      return router.navigate(router.canDismiss() ? `/user/${account.uid}` : '/profile');
    case 'earnings':
      return router.navigate('/earnings');
    case 'event':
      return router.navigate(`/event/${target.eventId}`);
    case 'post': {
      const search = target.commentId ? `?commentId=${target.commentId}` : '';
      return router.navigate(`/post/${target.postId}${search}`);
    }
  }
}
