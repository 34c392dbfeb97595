import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { countFreePlaces, type GroupEvent } from '@/domain/events/event';
import { setParticipationContract } from '@/domain/events/eventInput';
import type { Participation } from '@/domain/events/participation';
import { isCheckInOpen, isUpcoming } from '@/domain/events/schedule';
import { BottomBar } from '@/shared/components/ui/BottomBar';
import { Button } from '@/shared/components/ui/Button';
import { Dialog } from '@/shared/components/ui/Dialog';
import { Footnote } from '@/shared/components/ui/Footnote';
import { FullScreenModal } from '@/shared/components/ui/FullScreenModal';
import { Icon } from '@/shared/components/ui/Icon';
import { InlineError } from '@/shared/components/ui/InlineError';
import { Skeleton, SkeletonBlock } from '@/shared/components/ui/Skeleton';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsOnline } from '@/shared/network/connectivity';
import { useChange } from '@/shared/outcomes/useChange';
import { useNow } from '@/shared/time/useNow';
import { ParticipantCheckInScreen } from '../checkIn/ParticipantCheckInScreen';
import { FindEventsButton } from '../components/FindEventsButton';

interface ParticipantBarProps {
  event: GroupEvent;
  /** `undefined` while it is loading. */
  participation: Participation | null | undefined;
}

/** Joins, leaves and checks in. A `code` in the route comes from a QR code that a camera app read. */
export function ParticipantBar({ event, participation }: ParticipantBarProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const isOnline = useIsOnline();
  const { code: linkedCode } = useLocalSearchParams<{ code?: string }>();
  const [overlay, setOverlay] = useState<'checkIn' | 'leave' | null>(null);
  const isGoing = participation?.status === 'going';
  const change = useChange(setParticipationContract, {
    successMessage: isGoing ? t('events.left') : t('events.joined'),
    onSuccess: () => setOverlay(null),
  });
  if (event.state === 'cancelled') {
    return (
      <BottomBar>
        <FindEventsButton />
      </BottomBar>
    );
  }
  if (participation === undefined && isOnline) {
    return (
      <BottomBar>
        <Skeleton>
          <SkeletonBlock className="mb-[26px] h-[52px] rounded-button" />
        </Skeleton>
      </BottomBar>
    );
  }

  const isCheckedIn = Boolean(participation?.checkIn);
  const isRemoved = participation?.status === 'removed';
  const isFull = countFreePlaces(event) === 0;
  const canJoin = !isGoing && !isRemoved && isUpcoming(event, now);
  const canCheckIn = !isCheckedIn && !isRemoved && isCheckInOpen(event, now);

  function getCaption(): string {
    if (isRemoved) return t('errors.participant-removed');
    if (isCheckedIn) return t('events.awaitingResult');
    if (!isUpcoming(event, now)) return t('events.endedNotice');
    if (!isGoing) return isFull ? t('events.fullNote') : t('events.privacyNote');
    return canCheckIn ? t('checkIn.noSignalHint') : t('checkIn.opensHint');
  }

  function closeOverlay(): void {
    setOverlay(null);
    change.reset();
    if (linkedCode) router.setParams({ code: '' });
  }

  return (
    <>
      <BottomBar>
        {overlay === null && <InlineError error={change.error} />}
        {isGoing && (
          <View className="min-h-[52px] flex-row items-center gap-2 rounded-button bg-success-soft pl-4 pr-1">
            <Icon name="checkmark-circle" color="success" />
            <Typography variant="button" color="success" className="flex-1">
              {isCheckedIn ? t('checkIn.checkedIn') : t('events.joined')}
            </Typography>
            <Button
              label={t('events.leave')}
              variant="text"
              isCompact
              onPress={() => setOverlay('leave')}
            />
          </View>
        )}
        {(canJoin || canCheckIn) && (
          <View className="flex-row flex-wrap gap-2">
            {canJoin && (
              <Button
                label={isFull ? t('events.full') : t('events.join')}
                variant={canCheckIn ? 'soft' : 'primary'}
                isBusy={change.isPending}
                isDisabled={isFull}
                onPress={() => change.mutate({ eventId: event.id, isGoing: true })}
                className="grow"
              />
            )}
            {canCheckIn && (
              <Button
                icon="qr-code"
                label={t('checkIn.action')}
                onPress={() => setOverlay('checkIn')}
                className="grow-[3]"
              />
            )}
          </View>
        )}
        {canJoin && isFull && <FindEventsButton />}
        <Footnote>{getCaption()}</Footnote>
      </BottomBar>
      <Dialog
        isVisible={overlay === 'leave'}
        title={t('events.leaveTitle')}
        message={isCheckedIn ? t('events.leaveCheckedInMessage') : t('events.leaveMessage')}
        confirmLabel={t('events.confirmLeave')}
        cancelLabel={t('events.stay')}
        isDestructive
        isBusy={change.isPending}
        error={change.error}
        onConfirm={() => change.mutate({ eventId: event.id, isGoing: false })}
        onClose={closeOverlay}
      />
      <FullScreenModal
        isVisible={overlay === 'checkIn' || (canCheckIn && Boolean(linkedCode))}
        onClose={closeOverlay}
      >
        <ParticipantCheckInScreen
          event={event}
          initialCode={linkedCode ?? ''}
          onClose={closeOverlay}
        />
      </FullScreenModal>
    </>
  );
}
