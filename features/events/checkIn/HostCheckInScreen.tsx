import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { buildCheckInLink } from '@/domain/events/checkInCode';
import type { GroupEvent } from '@/domain/events/event';
import { canRecordAttendance, isCheckInOpen } from '@/domain/events/schedule';
import { useAccount } from '@/shared/account/account';
import { QrCode } from '@/shared/components/QrCode';
import { Banner } from '@/shared/components/ui/Banner';
import { BottomBar } from '@/shared/components/ui/BottomBar';
import { Button } from '@/shared/components/ui/Button';
import { Card } from '@/shared/components/ui/Card';
import { Footnote } from '@/shared/components/ui/Footnote';
import { LoadErrorBanner } from '@/shared/components/ui/LoadErrorBanner';
import { OfflineBanner } from '@/shared/components/ui/OfflineBanner';
import { Page } from '@/shared/components/ui/Page';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { RowList } from '@/shared/components/ui/RowList';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { Skeleton, SkeletonBlock } from '@/shared/components/ui/Skeleton';
import { Typography } from '@/shared/components/ui/Typography';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsOnline } from '@/shared/network/connectivity';
import { buildSinglePage } from '@/shared/query/pagedItems';
import { useLiveQuery } from '@/shared/query/useLiveQuery';
import { useNow } from '@/shared/time/useNow';
import { EventLoader } from '../components/EventLoader';
import { formatGoingCount } from '../services/eventLabels';
import { applyTicks, getAttendanceStore, setGuestCount } from './attendanceStore';
import { buildCheckInCodeQuery, buildParticipantsQuery } from './checkInRepository';
import { EmptyParticipantsView } from './EmptyParticipantsView';
import { FinishSheet } from './FinishSheet';
import { GuestStepper } from './GuestStepper';
import { ParticipantRow } from './ParticipantRow';
import { useParticipantRemoval } from './useParticipantRemoval';

/** The host's list of participants: before check-in opens, during it, and for a correction. */
export function HostCheckInScreen(): ReactNode {
  return <EventLoader isHostOnly renderEvent={(event) => <HostCheckIn event={event} />} />;
}

function HostCheckIn({ event }: { event: GroupEvent }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const now = useNow();
  const sheet = useOverlay();
  const removal = useParticipantRemoval(event.id);
  const { ticks, guestCounts } = useStore(getAttendanceStore(account));
  const savedList = useLiveQuery(buildParticipantsQuery(account, event.id));
  const participants = savedList.data && applyTicks(savedList.data, ticks);
  const presentCount = participants?.filter(({ checkIn }) => checkIn).length ?? 0;
  const guestCount = guestCounts[event.id] ?? 0;
  const canTick = canRecordAttendance(event, now);
  const hasOnlyHost = !canTick && participants?.length === 1;
  const hasStarted = now >= event.startsAt;
  const finishLabel = hasStarted ? t('eventResult.finish') : t('eventResult.finishAfterStart');

  const header = (
    <View className={`gap-2 px-4 pt-1 ${participants ? 'pb-0' : 'pb-3'}`}>
      <OfflineBanner message={t('checkIn.offlineMessage')} />
      {isCheckInOpen(event, now) && <CheckInCodeCard eventId={event.id} />}
      {!canTick && event.state === 'scheduled' && (
        <Banner icon="qr-code" tone="secondary" message={t('checkIn.opensHint')} />
      )}
      {participants && !hasOnlyHost && (
        <SectionHeading
          title={
            canTick
              ? t('checkIn.presentCount', { count: presentCount, total: participants.length })
              : formatGoingCount(event)
          }
        />
      )}
    </View>
  );

  return (
    <Page>
      <PageHeader title={canTick ? t('checkIn.title') : t('checkIn.participants')} />
      <RowList
        source={buildSinglePage({ ...savedList, data: hasOnlyHost ? [] : participants })}
        header={header}
        getKey={({ userId }) => userId}
        renderRow={(participant) => (
          <ParticipantRow
            participant={participant}
            canTick={canTick}
            isQueued={ticks.some(
              (tick) => tick.eventId === event.id && tick.userId === participant.userId,
            )}
            onRemove={event.state === 'scheduled' ? removal.openDialog : undefined}
          />
        )}
        emptyView={<EmptyParticipantsView event={event} />}
      />
      {canTick && (
        <BottomBar>
          {!event.result && (
            <GuestStepper
              guestCount={guestCount}
              onChange={(count) => setGuestCount(account, event.id, count)}
            />
          )}
          <Button
            label={event.result ? t('eventResult.editFigures') : finishLabel}
            isDisabled={!participants || !hasStarted}
            onPress={sheet.open}
          />
        </BottomBar>
      )}
      <FinishSheet
        event={event}
        presentCount={presentCount}
        guestCount={guestCount}
        {...sheet.props}
      />
      {removal.dialog}
    </Page>
  );
}

function CheckInCodeCard({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data, error, retry } = useLiveQuery(buildCheckInCodeQuery(useAccount(), eventId));
  if (!data && !isOnline) return null;
  if (!data && error) return <LoadErrorBanner error={error} onRetry={retry} />;
  if (!data)
    return (
      <Skeleton>
        <SkeletonBlock className="h-64 rounded-card" />
      </Skeleton>
    );

  const { code } = data;
  return (
    <Card className="items-center gap-1 px-4 pb-4 pt-3">
      <QrCode text={buildCheckInLink(eventId, code)} size={184} label={t('checkIn.qrCode')} />
      <Typography variant="title" aria-label={[...code].join(' ')} className="mt-1 tracking-[4px]">
        {`${code.slice(0, 3)} ${code.slice(3)}`}
      </Typography>
      <Footnote>{t('checkIn.codeHint')}</Footnote>
    </Card>
  );
}
