import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Notification } from '@/domain/notifications/notification';
import { getNotificationTarget, getRelatedPostId } from '@/domain/notifications/target';
import { getJstDate } from '@/domain/time/calendar';
import { PostThumbnail } from '@/features/posts/components/PostThumbnail';
import { useCachedPost } from '@/features/posts/hooks/useCachedPost';
import { useBlockedUserIds } from '@/features/safety/hooks/useBlockedUserIds';
import { useAccount } from '@/shared/account/account';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { formatAge, formatTime } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';
import { openNotification } from '../services/openNotification';
import { NotificationIcon } from './NotificationIcon';
import { NotificationMessage } from './NotificationMessage';

const MAX_QUOTE_LINE_COUNT = 4;

interface NotificationRowProps {
  notification: Notification;
  now: Date;
}

export function NotificationRow({ notification, now }: NotificationRowProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { id, read, createdAt } = notification;
  const isNarrow = useIsNarrow();
  const hasQuote = 'text' in notification;
  const postId = hasQuote && isNarrow ? null : getRelatedPostId(notification);
  const isToday = getJstDate(createdAt) === getJstDate(now);

  return (
    // The icon can be a link, which a screen reader cannot reach inside another touchable.
    <View className="flex-row items-center pl-3.5">
      <NotificationIcon notification={notification} />
      <Touchable
        testID="notification"
        onPress={() => openNotification(account, id, getNotificationTarget(notification))}
        className="min-h-[68px] flex-1 flex-row items-center gap-3 py-3 pl-3 pr-3.5"
      >
        <View className="flex-1">
          <Typography numberOfLines={hasQuote ? MAX_QUOTE_LINE_COUNT : undefined}>
            <NotificationMessage notification={notification} />
          </Typography>
          <View className="flex-row items-center gap-1.5">
            {!read && (
              <View
                aria-label={t('notifications.unread')}
                className="h-2 w-2 rounded-full bg-primary"
              />
            )}
            <Typography
              variant={read ? 'caption' : 'label'}
              color={read ? 'text-muted' : 'primary'}
            >
              {isToday ? formatAge(createdAt, now) : formatTime(createdAt)}
            </Typography>
          </View>
        </View>
        {postId !== null && <RelatedPost postId={postId} />}
      </Touchable>
    </View>
  );
}

function RelatedPost({ postId }: { postId: string }): ReactNode {
  const post = useCachedPost(postId);
  const blockedUserIds = useBlockedUserIds();
  if (post?.status !== 'visible' || blockedUserIds.has(post.authorId)) return null;
  return <PostThumbnail post={post} size={44} />;
}
