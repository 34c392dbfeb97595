import type { ReactNode } from 'react';
import { View } from 'react-native';
import { calculateEventTotals, type EventResult, type GroupEvent } from '@/domain/events/event';
import type { Participation } from '@/domain/events/participation';
import { isCorrectable } from '@/domain/events/schedule';
import { useAccount } from '@/shared/account/account';
import { Banner } from '@/shared/components/ui/Banner';
import { Card } from '@/shared/components/ui/Card';
import { FigureRow } from '@/shared/components/ui/FigureRow';
import { FoldedText } from '@/shared/components/ui/FoldedText';
import { LinkRow } from '@/shared/components/ui/LinkRow';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { Typography } from '@/shared/components/ui/Typography';
import { formatDay, formatDuration, formatNumber, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNow } from '@/shared/time/useNow';
import { HostLine } from '../components/HostLine';
import { EventPostTiles } from './EventPostTiles';
import { OwnTimeCard } from './OwnTimeCard';

interface EventResultViewProps {
  event: GroupEvent;
  result: EventResult;
  participation: Participation | null | undefined;
}

export function EventResultView({ event, result, participation }: EventResultViewProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const isHost = event.hostId === useAccount().uid;
  const { peopleCount, totalMinutes } = calculateEventTotals(result);
  const isUnticked = participation?.status === 'going' && !participation.checkIn;
  const figures = [
    { label: t('eventResult.people'), value: formatNumber(peopleCount) },
    { label: t('eventResult.totalTime'), value: formatDuration(totalMinutes) },
  ];
  if (result.quantity)
    figures.push({ label: result.quantity.unit, value: formatNumber(result.quantity.amount) });

  return (
    <>
      <View className="gap-0.5">
        <PhraseText role="heading" variant="title" className="text-center">
          {t('eventResult.title')}
        </PhraseText>
        <Typography color="text-muted" className="text-center">
          {joinDetails(event.title, formatDay(event.date, now))}
        </Typography>
      </View>
      <Card>
        <FigureRow figures={figures} />
      </Card>
      {participation?.checkIn && <OwnTimeCard event={event} minutes={result.minutes} />}
      {!isHost && isUnticked && isCorrectable(event, now) && (
        <Banner icon="information-circle" message={t('eventResult.notCheckedIn')} />
      )}
      {isHost && <HostLinks eventId={event.id} canCorrect={isCorrectable(event, now)} />}
      <EventPostTiles eventId={event.id} />
      <HostLine event={event} />
      <FoldedText text={event.description} foldedLineCount={4} />
    </>
  );
}

function HostLinks({ eventId, canCorrect }: { eventId: string; canCorrect: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <LinkRow
        icon="document-text"
        label={t('hostReport.title')}
        href={`/host-report?eventId=${eventId}`}
      />
      <LinkRow
        icon="repeat"
        label={t('events.hostAgain')}
        href={`/new-event?sourceId=${eventId}`}
      />
      {canCorrect && (
        <LinkRow icon="create" label={t('eventResult.correct')} href={`/check-in/${eventId}`} />
      )}
    </RowGroup>
  );
}
