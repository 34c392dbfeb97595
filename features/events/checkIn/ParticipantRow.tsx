import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Participation } from '@/domain/events/participation';
import { getJstDate } from '@/domain/time/calendar';
import { ProfileLink } from '@/features/users/components/ProfileLink';
import { useUserSummary } from '@/features/users/hooks/useUser';
import { useAccount } from '@/shared/account/account';
import { Avatar } from '@/shared/components/ui/Avatar';
import { DetailLine } from '@/shared/components/ui/DetailLine';
import { Icon } from '@/shared/components/ui/Icon';
import { IconButton } from '@/shared/components/ui/IconButton';
import { Touchable } from '@/shared/components/ui/Touchable';
import { UserName } from '@/shared/components/ui/UserName';
import { formatDay, formatTime } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { getNow } from '@/shared/time/clock';
import { addTick } from './attendanceStore';
import type { RemovalTarget } from './useParticipantRemoval';

interface ParticipantRowProps {
  participant: Participation;
  canTick: boolean;
  /** The server has not confirmed the latest tick. */
  isQueued: boolean;
  onRemove?: (target: RemovalTarget) => void;
}

export function ParticipantRow({
  participant,
  canTick,
  isQueued,
  onRemove,
}: ParticipantRowProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { eventId, userId, hostId, checkIn, joinedAt } = participant;
  const user = useUserSummary(userId);
  const name = user.displayName;
  const isHost = userId === hostId;

  function formatStatus(): string {
    if (isHost) return t('events.hostRole');
    if (!canTick) return t('checkIn.joinedOn', { day: formatDay(getJstDate(joinedAt), getNow()) });
    if (!checkIn) return t('checkIn.absent');
    return checkIn.method === 'host'
      ? t('checkIn.ticked')
      : t('checkIn.checkedInAt', { time: formatTime(checkIn.checkedInAt) });
  }

  const content = (
    <>
      <Avatar user={user} />
      <View className="flex-1">
        <UserName user={user} />
        <DetailLine details={[formatStatus(), isQueued && t('checkIn.queued')]} />
      </View>
    </>
  );
  const rowClasses = 'min-h-[58px] flex-1 flex-row items-center gap-3 py-2 pl-3.5';

  return (
    <View className="flex-row items-center">
      {canTick ? (
        <Touchable
          role="checkbox"
          aria-checked={checkIn !== null}
          aria-label={name}
          onPress={() => addTick(account, { eventId, userId, isPresent: !checkIn })}
          className={rowClasses}
        >
          {content}
          <Icon
            name={checkIn ? 'checkmark-circle' : 'ellipse-outline'}
            size={30}
            color={checkIn ? 'success' : 'text-muted'}
          />
        </Touchable>
      ) : (
        <ProfileLink userId={userId} className={rowClasses}>
          {content}
        </ProfileLink>
      )}
      <View className={onRemove ? 'w-11' : 'w-3.5'}>
        {onRemove && !isHost && (
          <IconButton
            icon="ellipsis-vertical"
            color="text-muted"
            label={t('checkIn.remove', { name })}
            onPress={() => onRemove({ userId, name })}
          />
        )}
      </View>
    </View>
  );
}
