import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { calculateEventTotals, countFreePlaces, type GroupEvent } from '@/domain/events/event';
import { isUpcoming } from '@/domain/events/schedule';
import { listLandmarkNames } from '@/domain/places/place';
import { useAccount } from '@/shared/account/account';
import { CategorySymbol } from '@/shared/components/CategorySymbol';
import { DetailLine } from '@/shared/components/ui/DetailLine';
import { Icon } from '@/shared/components/ui/Icon';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';
import { formatDate, formatTime, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { Color } from '@/shared/theme/tokens';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';
import { useUpcomingParticipation } from '../hooks/useUpcomingEvents';
import {
  formatEventDate,
  formatEventHours,
  formatFreePlaces,
  formatGoingCount,
} from '../services/eventLabels';

// With more free places than this, a row shows how many are going.
const MAX_SHOWN_FREE_COUNT = 5;
const WEEKEND_COLORS: Partial<Record<number, Color>> = { 0: 'danger', 6: 'secondary' };

interface EventRowProps {
  event: GroupEvent;
  now: Date;
  /** Shown above the row, inside its touch target. */
  picture?: ReactNode;
}

export function EventRow({ event, now, picture }: EventRowProps): ReactNode {
  const { t, i18n } = useTranslation();
  const isNarrow = useIsNarrow();
  const isHost = event.hostId === useAccount().uid;
  const isGoing = useUpcomingParticipation(event.id) !== undefined && isUpcoming(event, now);
  const [town = ''] = listLandmarkNames({ ...event.place.landmark, station: null }, i18n.language);
  const details =
    picture && isUpcoming(event, now)
      ? [formatEventHours(event), town]
      : [formatTime(event.startsAt), town, formatStatus()];
  const roleLabel = isHost ? t('events.hosting') : isGoing && t('events.going');

  function formatStatus(): string {
    if (event.result)
      return t('events.peopleCount', { count: calculateEventTotals(event.result).peopleCount });
    if (event.state === 'cancelled') return t('events.cancelled');
    if (!isUpcoming(event, now)) return isHost ? t('events.needsResult') : t('events.ended');
    const isAlmostFull = (countFreePlaces(event) ?? Infinity) <= MAX_SHOWN_FREE_COUNT;
    return (isAlmostFull && formatFreePlaces(event)) || formatGoingCount(event);
  }

  return (
    <Touchable
      role="link"
      aria-label={joinDetails(event.title, formatEventDate(event.date), ...details, roleLabel)}
      href={`/event/${event.id}`}
    >
      {picture}
      <View className="flex-row items-center gap-3 px-3.5 py-3">
        <DateTile date={event.date} />
        <View className="flex-1">
          <Typography
            variant="strong"
            color={event.state === 'cancelled' ? 'text-muted' : 'text'}
            numberOfLines={2}
            className={event.state === 'cancelled' ? 'line-through' : 'no-underline'}
          >
            {event.title}
          </Typography>
          <DetailLine details={details} />
          {!picture && roleLabel && (
            <View className="mt-0.5 flex-row items-center gap-1">
              <Icon name="checkmark-circle" size={14} color="success" />
              <Typography variant="small" color="success">
                {roleLabel}
              </Typography>
            </View>
          )}
        </View>
        {!isNarrow && <CategorySymbol category={event.category} size={36} />}
      </View>
    </Touchable>
  );
}

function DateTile({ date }: { date: string }): ReactNode {
  const localDate = parseISO(date);
  return (
    <View className="min-h-[50px] min-w-12 items-center justify-center rounded-input bg-surface-muted px-1 pt-1">
      <Typography variant="small" color={WEEKEND_COLORS[localDate.getDay()] ?? 'text-muted'}>
        {formatDate(date, { weekday: 'short' })}
      </Typography>
      <Typography variant="subtitle">{localDate.getDate()}</Typography>
    </View>
  );
}
