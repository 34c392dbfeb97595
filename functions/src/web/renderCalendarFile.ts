import type { GroupEvent } from '@/domain/events/event';
import { getEventEnd } from '@/domain/events/schedule';
import { formatPlaceName } from '@/domain/places/place';
import type { Language } from '@/domain/users/settings';
import { generateIcsCalendar } from 'ts-ics';

interface CalendarContext {
  language: Language;
  pageUrl: string;
  now: Date;
}

/** The UID is the event's id, so that importing the file again updates the entry. */
export function renderCalendarFile(
  event: GroupEvent,
  { language, pageUrl, now }: CalendarContext,
): string {
  return generateIcsCalendar({
    version: '2.0',
    prodId: '-//Ichizen//Events//EN',
    events: [
      {
        uid: `${event.id}@ichizen`,
        stamp: { date: now },
        start: { date: event.startsAt },
        end: { date: getEventEnd(event) },
        status: event.state === 'cancelled' ? 'CANCELLED' : 'CONFIRMED',
        summary: event.title,
        // ts-ics escapes a line feed, and not a carriage return.
        description: event.description.replace(/\r\n?/g, '\n'),
        location: formatPlaceName(event.place, language),
        url: pageUrl,
      },
    ],
  });
}
