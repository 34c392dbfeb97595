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
  // A push can outlive its row. The write is then refused, and nothing is left to mark.
  markNotificationsRead(account, [notificationId]).catch(() => {});

  switch (target.screen) {
    case 'profile':
      return router.navigate('/profile');
    case 'earnings':
      return router.navigate('/earnings');
    case 'post': {
      const search = target.commentId ? `?commentId=${target.commentId}` : '';
      return router.push(`/post/${target.postId}${search}`);
    }
  }
}
