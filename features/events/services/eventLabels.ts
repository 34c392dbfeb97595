import { countFreePlaces, type GroupEvent } from '@/domain/events/event';
import { getEventEnd } from '@/domain/events/schedule';
import { listLandmarkNames } from '@/domain/places/place';
import { formatDate, formatDay, formatTime } from '@/shared/i18n/format';
import { i18n } from '@/shared/i18n/i18n';
import { getNow } from '@/shared/time/clock';

/** Returns "09:00–11:00", in Asia/Tokyo. */
export function formatEventHours(event: GroupEvent): string {
  return i18n.t('events.hours', {
    start: formatTime(event.startsAt),
    end: formatTime(getEventEnd(event)),
  });
}

/** Formats a `YYYY-MM-DD` date as "Sunday 28 March". */
export function formatEventDate(date: string): string {
  const weekday = formatDate(date, { weekday: i18n.language === 'ja' ? 'short' : 'long' });
  return i18n.t('events.date', { weekday, day: formatDay(date, getNow()) });
}

export function formatEventSchedule(event: GroupEvent): string {
  return i18n.t('events.dateAndHours', {
    date: formatEventDate(event.date),
    hours: formatEventHours(event),
  });
}

/** Returns the station, municipality and prefecture, in the language's order. */
export function formatEventAddress({ place }: GroupEvent): string {
  const names = listLandmarkNames(place.landmark, i18n.language);
  return i18n.language === 'ja' ? names.reverse().join(' ') : names.join(', ');
}

export function formatGoingCount({ participantCount: count }: GroupEvent): string {
  return count === 0 ? i18n.t('events.nobodyGoing') : i18n.t('events.goingCount', { count });
}

/** Returns `undefined` for an event without a capacity. */
export function formatFreePlaces(event: GroupEvent): string | undefined {
  const count = countFreePlaces(event);
  if (count === null) return undefined;
  return count === 0 ? i18n.t('events.full') : i18n.t('events.placesLeft', { count });
}
