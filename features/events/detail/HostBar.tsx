import type { ReactNode } from 'react';
import type { GroupEvent } from '@/domain/events/event';
import { canRecordAttendance } from '@/domain/events/schedule';
import { useAccount } from '@/shared/account/account';
import { BottomBar } from '@/shared/components/ui/BottomBar';
import { Button } from '@/shared/components/ui/Button';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useListeners } from '@/shared/query/useLiveQuery';
import { useNow } from '@/shared/time/useNow';
import { buildCheckInCodeQuery } from '../checkIn/checkInRepository';
import { AnnouncementSheet } from './AnnouncementSheet';

export function HostBar({ event }: { event: GroupEvent }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const isTakingAttendance = canRecordAttendance(event, useNow());
  const sheet = useOverlay();
  // Saves the code on the device, for a meeting point without a signal.
  useListeners([buildCheckInCodeQuery(account, event.id)]);

  if (event.state === 'cancelled') {
    return (
      <BottomBar>
        <Button
          icon="repeat"
          label={t('events.hostAgain')}
          href={`/new-event?sourceId=${event.id}`}
        />
      </BottomBar>
    );
  }
  return (
    <>
      <BottomBar className="flex-row flex-wrap">
        <Button label={t('events.announce')} variant="soft" onPress={sheet.open} className="grow" />
        <Button
          icon={isTakingAttendance ? 'qr-code' : undefined}
          label={isTakingAttendance ? t('checkIn.title') : t('checkIn.participants')}
          href={`/check-in/${event.id}`}
          className="grow-[3]"
        />
      </BottomBar>
      <AnnouncementSheet eventId={event.id} {...sheet.props} />
    </>
  );
}
