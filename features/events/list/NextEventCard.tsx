import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { GroupEvent } from '@/domain/events/event';
import { isCheckInOpen } from '@/domain/events/schedule';
import { useAccount } from '@/shared/account/account';
import { Scene } from '@/shared/components/illustrations/Scene';
import { StoredImage } from '@/shared/components/StoredImage';
import { Card } from '@/shared/components/ui/Card';
import { LinkRow } from '@/shared/components/ui/LinkRow';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { Tag } from '@/shared/components/ui/Tag';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useCategoryColors } from '@/shared/theme/useCategoryColors';
import { useNow } from '@/shared/time/useNow';
import { useNextEvents } from '../hooks/useUpcomingEvents';
import { EventRow } from './EventRow';

// Today's finished events and cancelled ones can precede the next one.
const CANDIDATE_COUNT = 4;

/** The account's next event, with the link to My events. */
export function NextEventCard(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const event = useNextEvents(CANDIDATE_COUNT)?.find(({ state }) => state === 'scheduled');

  if (!event) {
    return (
      <Card className="mt-3">
        <LinkRow icon="calendar" label={t('events.myEvents')} href="/my-events" />
      </Card>
    );
  }
  return (
    <>
      <SectionHeading
        title={t('events.next')}
        link={{ label: t('events.myEvents'), path: '/my-events' }}
      />
      <Card>
        <EventRow event={event} now={now} picture={<CardPicture event={event} now={now} />} />
      </Card>
    </>
  );
}

function CardPicture({ event, now }: { event: GroupEvent; now: Date }): ReactNode {
  const { t } = useTranslation();
  const isHost = event.hostId === useAccount().uid;
  const { background } = useCategoryColors(event.category);
  return (
    <View className="h-[130px] items-center justify-end" style={{ backgroundColor: background }}>
      <Scene name={event.category} width={170} />
      {event.coverUrl !== null && <StoredImage url={event.coverUrl} variant="card" />}
      <View className="absolute inset-x-3 top-3 flex-row flex-wrap justify-between gap-1.5">
        <Tag
          icon="checkmark-circle"
          tone="success"
          label={isHost ? t('events.hosting') : t('events.going')}
        />
        {isCheckInOpen(event, now) && (
          <Tag icon="qr-code" tone="points" label={t('events.checkInOpen')} />
        )}
      </View>
    </View>
  );
}
