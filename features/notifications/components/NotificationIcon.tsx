import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getActorIds, type Notification } from '@/domain/notifications/notification';
import { ProfileLink } from '@/features/users/components/ProfileLink';
import { useUserSummary } from '@/features/users/hooks/useUser';
import { Avatar } from '@/shared/components/ui/Avatar';
import { Icon } from '@/shared/components/ui/Icon';
import { IconTile } from '@/shared/components/ui/IconTile';
import { RankBadge } from '@/shared/components/ui/RankBadge';

const SIZE = 44;

const ACTION_STYLES = {
  like: { icon: 'heart', className: 'bg-primary' },
  comment: { icon: 'chatbubble', className: 'bg-success' },
  reply: { icon: 'arrow-undo', className: 'bg-success' },
  announcement: { icon: 'megaphone', className: 'bg-points' },
  tip: { icon: 'gift', className: 'bg-secondary' },
} as const;

const NOTICE_STYLES = {
  'under-review': { icon: 'hourglass', tone: 'points' },
  hidden: { icon: 'eye-off', tone: 'danger' },
  restored: { icon: 'shield-checkmark', tone: 'secondary' },
  suspended: { icon: 'ban', tone: 'danger' },
  changed: { icon: 'calendar', tone: 'points' },
  cancelled: { icon: 'close-circle', tone: 'danger' },
  reminder: { icon: 'alarm', tone: 'secondary' },
  confirmed: { icon: 'shield-checkmark', tone: 'success' },
  removed: { icon: 'person-remove', tone: 'danger' },
} as const;

export function NotificationIcon({ notification }: { notification: Notification }): ReactNode {
  if (notification.type === 'rank-up') return <RankBadge rank={notification.rank} size={SIZE} />;
  if (notification.type === 'moderation' || notification.type === 'event') {
    return <IconTile {...NOTICE_STYLES[notification.notice]} size={SIZE} />;
  }
  const [actorId] = getActorIds(notification);
  return actorId !== undefined && <ActorAvatar actorId={actorId} action={notification.type} />;
}

interface ActorAvatarProps {
  actorId: string;
  action: keyof typeof ACTION_STYLES;
}

function ActorAvatar({ actorId, action }: ActorAvatarProps): ReactNode {
  const actor = useUserSummary(actorId);
  const { icon, className } = ACTION_STYLES[action];
  return (
    <ProfileLink
      userId={actorId}
      aria-label={actor.displayName}
      className="rounded-full bg-surface p-px"
    >
      <Avatar user={actor} size={SIZE - 2} />
      <View
        className={`absolute -bottom-1 -right-1 h-[22px] w-[22px] items-center justify-center rounded-full border-2 border-surface ${className}`}
      >
        <Icon name={icon} size={11} color="on-primary" />
      </View>
    </ProfileLink>
  );
}
