import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { GroupEvent } from '@/domain/events/event';
import { isUpcoming } from '@/domain/events/schedule';
import { CategoryTag } from '@/shared/components/CategoryTag';
import { Banner } from '@/shared/components/ui/Banner';
import { FoldedText } from '@/shared/components/ui/FoldedText';
import { Icon } from '@/shared/components/ui/Icon';
import { Tag } from '@/shared/components/ui/Tag';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNow } from '@/shared/time/useNow';
import { HostLine } from '../components/HostLine';
import { EventSummaryRows } from './EventSummaryRows';

export function EventDetails({ event }: { event: GroupEvent }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const isRunning = event.startsAt <= now && isUpcoming(event, now);
  return (
    <>
      {event.state === 'cancelled' && (
        <Banner icon="close-circle" tone="danger" message={t('events.cancelledNotice')} />
      )}
      <View className="gap-2">
        <View className="flex-row flex-wrap gap-1.5">
          <CategoryTag category={event.category} nameLength="full" />
          {isRunning && <Tag icon="time" tone="points" label={t('events.running')} />}
        </View>
        <Typography role="heading" variant="title">
          {event.title}
        </Typography>
      </View>
      <EventSummaryRows event={event} />
      <HostLine event={event} />
      {event.announcement !== null && (
        <View className="flex-row gap-2 rounded-input bg-points-soft px-3.5 py-2.5">
          <Icon name="megaphone" size={18} color="points" />
          <View className="flex-1">
            <FoldedText
              color="points"
              prefix={
                <Typography variant="strong" color="points">
                  {t('events.fromHost')}
                </Typography>
              }
              text={event.announcement}
              foldedLineCount={6}
            />
          </View>
        </View>
      )}
      <FoldedText text={event.description} foldedLineCount={12} />
    </>
  );
}
