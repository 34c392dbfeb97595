import type { Notification } from '@/domain/notifications/notification';
import { useBlockedUserIds } from '@/features/safety/hooks/useBlockedUserIds';
import { useAccount } from '@/shared/account/account';
import { useLivePages, useVisibleItems, type PagedItems } from '@/shared/query/pagedItems';
import { buildNotificationPagesQuery } from '../services/notificationRepository';
import { omitBlockedActors } from '../services/omitBlockedActors';

export function useNotifications(): PagedItems<Notification> {
  const pages = useLivePages(buildNotificationPagesQuery(useAccount()));
  return useVisibleItems(pages, omitBlockedActors(pages.items ?? [], useBlockedUserIds()));
}
