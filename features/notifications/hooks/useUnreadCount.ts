import { useCallback } from 'react';
import type { Notification } from '@/domain/notifications/notification';
import { useBlockedUserIds } from '@/features/safety/hooks/useBlockedUserIds';
import { useAccount } from '@/shared/account/account';
import { useSubscription, type Subscribe } from '@/shared/firebase/useSubscription';
import { watchUnreadNotifications } from '../services/notificationRepository';
import { omitBlockedActors } from '../services/omitBlockedActors';

// Each counted notification costs one read at every launch.
export const MAX_EXACT_UNREAD_COUNT = 5;

/** Counts unread notifications, up to one more than MAX_EXACT_UNREAD_COUNT. */
export function useUnreadCount(): number {
  const account = useAccount();
  const subscribe = useCallback<Subscribe<Notification[]>>(
    (observer) => watchUnreadNotifications(account, MAX_EXACT_UNREAD_COUNT + 1, observer),
    [account],
  );
  const { value: unread = [] } = useSubscription(subscribe);
  return omitBlockedActors(unread, useBlockedUserIds()).length;
}
