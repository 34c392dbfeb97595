import type { PropsWithChildren, ReactNode } from 'react';
import { Trans } from 'react-i18next';
import { Text } from 'react-native';
import { buildExcerpt } from '@/domain/notifications/excerpt';
import type { Notification } from '@/domain/notifications/notification';
import { formatPersonName, isolateDirection } from '@/domain/users/personName';
import { useCachedPost } from '@/features/posts/hooks/useCachedPost';
import { useUserSummary } from '@/features/users/hooks/useUser';
import { formatDay } from '@/shared/i18n/format';
import { getAppLanguage } from '@/shared/i18n/i18n';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { getNow } from '@/shared/time/clock';

// Trans parses and interpolates its `values` again, so users' text enters only as component props.

/** The sentence of a notification, for use inside a Typography. */
export function NotificationMessage({ notification }: { notification: Notification }): ReactNode {
  const { t } = useTranslation();

  switch (notification.type) {
    case 'like':
      return <LikeMessage postId={notification.targetId} actorIds={notification.actorIds} />;
    case 'comment':
    case 'reply':
      return (
        <Trans
          t={t}
          i18nKey={`notifications.${notification.type}`}
          components={{
            actor: <ActorName actorId={notification.actorId} />,
            excerpt: <Excerpt text={notification.text} />,
          }}
        />
      );
    case 'tip':
      return (
        <Trans
          t={t}
          i18nKey="notifications.tip"
          count={notification.amount}
          components={{ actor: <ActorName actorId={notification.actorId} />, bold: <Bold /> }}
        />
      );
    case 'rank-up':
      return (
        <Trans
          t={t}
          i18nKey="notifications.rankUp"
          values={{ rank: notification.rank }}
          components={{ bold: <Bold /> }}
        />
      );
    case 'event':
      return (
        <Trans
          t={t}
          i18nKey={`notifications.event.${notification.notice}`}
          components={{
            event: <EventTitle title={notification.eventTitle} date={notification.eventDate} />,
          }}
        />
      );
    case 'announcement':
      return (
        <Trans
          t={t}
          i18nKey="notifications.announcement"
          components={{
            event: <EventTitle title={notification.eventTitle} date={notification.eventDate} />,
            excerpt: <Excerpt text={notification.text} />,
          }}
        />
      );
    case 'moderation':
      return notification.notice === 'suspended'
        ? t('notifications.suspended')
        : t(`notifications.${notification.notice}.${notification.targetType}`);
  }
}

function LikeMessage({ postId, actorIds }: { postId: string; actorIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const likeCount = useCachedPost(postId)?.likeCount ?? actorIds.length;
  const [actorId] = actorIds;
  if (actorId === undefined) return null;

  return (
    <Trans
      t={t}
      i18nKey={likeCount > 1 ? 'notifications.likes' : 'notifications.like'}
      count={likeCount - 1}
      components={{ actor: <ActorName actorId={actorId} />, bold: <Bold /> }}
    />
  );
}

function ActorName({ actorId }: { actorId: string }): ReactNode {
  return <Bold>{formatPersonName(useUserSummary(actorId).displayName, getAppLanguage())}</Bold>;
}

function EventTitle({ title, date }: { title: string; date?: string }): ReactNode {
  const { t } = useTranslation();
  if (title || !date) return <Bold>{isolateDirection(title)}</Bold>;
  return <Bold>{t('notifications.hiddenEventTitle', { date: formatDay(date, getNow()) })}</Bold>;
}

function Excerpt({ text }: { text: string }): ReactNode {
  return buildExcerpt(text);
}

function Bold({ children }: PropsWithChildren): ReactNode {
  return <Text className="font-bold">{children}</Text>;
}
