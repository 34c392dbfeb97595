import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Notification } from '@/domain/notifications/notification';
import { getJstDate, shiftDate } from '@/domain/time/calendar';
import { useBlockedUserIds } from '@/features/safety/hooks/useBlockedUserIds';
import { useAccount } from '@/shared/account/account';
import { Button } from '@/shared/components/ui/Button';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { OfflineBanner } from '@/shared/components/ui/OfflineBanner';
import { Page } from '@/shared/components/ui/Page';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { RowList } from '@/shared/components/ui/RowList';
import { formatDay } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useLivePages, useVisibleItems, type PagedItems } from '@/shared/query/pagedItems';
import { useNow } from '@/shared/time/useNow';
import { NotificationRow } from '../components/NotificationRow';
import { useMarkAllRead } from '../hooks/useMarkAllRead';
import { useUnreadCount } from '../hooks/useUnreadCount';
import { buildNotificationPagesQuery } from '../services/notificationRepository';
import { omitBlockedActors } from '../services/omitBlockedActors';

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const notifications = useNotifications();
  const unreadCount = useUnreadCount();
  const now = useNow();
  const hasUnread = unreadCount > 0 || notifications.items?.some(({ read }) => !read);

  function getDayTitle({ createdAt }: Notification): string {
    const date = getJstDate(createdAt);
    const today = getJstDate(now);
    if (date === today) return t('notifications.today');
    return date === shiftDate(today, -1) ? t('notifications.yesterday') : formatDay(date, now);
  }

  return (
    <Page>
      <PageHeader title={t('notifications.title')}>{hasUnread && <MarkAllReadButton />}</PageHeader>
      {notifications.items && <OfflineBanner className="mx-4 mb-2" />}
      <RowList
        testID="notification-list"
        source={notifications}
        getKey={({ id }) => id}
        getSectionTitle={getDayTitle}
        renderRow={(notification) => <NotificationRow notification={notification} now={now} />}
        emptyView={
          <EmptyView
            scene="postbox"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          >
            <Button
              label={t('ranks.postActivity')}
              icon="add"
              onPress={() => router.replace('/new-post')}
            />
          </EmptyView>
        }
      />
    </Page>
  );
}

function useNotifications(): PagedItems<Notification> {
  const pages = useLivePages(buildNotificationPagesQuery(useAccount()));
  return useVisibleItems(pages, omitBlockedActors(pages.items ?? [], useBlockedUserIds()));
}

function MarkAllReadButton(): ReactNode {
  const { t } = useTranslation();
  const { mutate: markAllRead, isPending } = useMarkAllRead();
  return (
    <Button
      label={t('notifications.markAllRead')}
      variant="text"
      isCompact
      isBusy={isPending}
      onPress={markAllRead}
      className="-mr-3"
    />
  );
}
