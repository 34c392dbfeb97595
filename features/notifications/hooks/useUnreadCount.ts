import { useBlockedUserIds } from '@/features/safety/hooks/useBlockedUserIds';
import { useAccount } from '@/shared/account/account';
import { useLiveQuery } from '@/shared/query/useLiveQuery';
import { buildUnreadNotificationsQuery } from '../services/notificationRepository';
import { omitBlockedActors } from '../services/omitBlockedActors';

// Each counted notification costs one read at every launch.
export const MAX_EXACT_UNREAD_COUNT = 5;

/** Counts unread notifications, up to one more than MAX_EXACT_UNREAD_COUNT. */
export function useUnreadCount(): number {
  const { data: unread = [] } = useLiveQuery(
    buildUnreadNotificationsQuery(useAccount(), MAX_EXACT_UNREAD_COUNT + 1),
  );
  return omitBlockedActors(unread, useBlockedUserIds()).length;
}
