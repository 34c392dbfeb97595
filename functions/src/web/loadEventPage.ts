import {
  calculateEventTotals,
  countFreePlaces,
  EVENTS,
  type GroupEvent,
} from '@/domain/events/event';
import { getEventEnd, isUpcoming } from '@/domain/events/schedule';
import { isUserHidden } from '@/domain/moderation/visibility';
import { formatPlaceName } from '@/domain/places/place';
import { escapeHtml } from '@/domain/text/escapeHtml';
import type { Language } from '@/domain/users/settings';
import { USERS } from '@/domain/users/user';
import { buildCalendarLink } from '@/domain/web/links';
import { fetchDocument } from '../runtime/database';
import { EVENT_PAGE_TEXTS } from './eventPageTexts';
import { formatWebDuration } from './formatWebValues';
import { renderCalendarFile } from './renderCalendarFile';
import type { PageLoader } from './sharedPage';

/** The page never has a participant's name or the check-in code. */
export const loadEventPage: PageLoader = async (services, { id, language, pageUrl }) => {
  const event = await fetchDocument(services, EVENTS, id);
  const host = event?.status === 'visible' && (await fetchDocument(services, USERS, event.hostId));
  if (!host || isUserHidden(host)) return null;

  const now = services.getNow();
  const texts = EVENT_PAGE_TEXTS[language];
  const when = formatSchedule(event, language);
  const where = formatPlaceName(event.place, language);
  const status = formatStatus(event, language, now);
  const isOpen = isUpcoming(event, now);
  const hostName = [event.groupName, host.displayName].filter(Boolean).join(' / ');
  const calendarLink = `<p><a href="${buildCalendarLink(services.getWebOrigin(), id)}"><b>${texts.addToCalendar}</b></a></p>`;
  return {
    title: event.title,
    description: `${isOpen ? when : status} · ${where}`,
    body: `<p class="tag">${status}</p>
      <h1>${escapeHtml(event.title)}</h1>
      ${renderField(texts.when, when)}
      ${renderField(texts.where, where)}
      ${renderField(texts.host, hostName)}
      ${isOpen && event.announcement ? renderField(texts.announcement, event.announcement) : ''}
      <p class="user-text">${escapeHtml(event.description)}</p>
      ${isOpen ? calendarLink : ''}`,
    scene: event.category,
    photoUrls: event.coverUrl === null ? [] : [event.coverUrl],
    calendarFile: renderCalendarFile(event, { language, pageUrl, now }),
  };
};

function renderField(label: string, value: string): string {
  return `<p class="user-text"><span class="details">${label}</span><br><b>${escapeHtml(value)}</b></p>`;
}

function formatSchedule(event: GroupEvent, language: Language): string {
  const locale = language === 'ja' ? 'ja-JP' : 'en-GB';
  const options = { timeStyle: 'short', timeZone: 'Asia/Tokyo' } as const;
  const start = event.startsAt.toLocaleString(locale, { ...options, dateStyle: 'full' });
  const end = getEventEnd(event).toLocaleTimeString(locale, options);
  const prefix = language === 'ja' ? `${start.replace(/(.)曜日 /, '（$1）')}〜` : `${start}–`;
  // U+2060 prevents a line break inside the hours.
  return `${prefix}\u2060${end}`;
}

function formatStatus(event: GroupEvent, language: Language, now: Date): string {
  const texts = EVENT_PAGE_TEXTS[language];
  if (event.result) {
    const { peopleCount, totalMinutes } = calculateEventTotals(event.result);
    return texts.formatResult(peopleCount, formatWebDuration(totalMinutes, language));
  }
  if (event.state === 'cancelled') return texts.cancelled;
  if (!isUpcoming(event, now)) return texts.ended;
  return countFreePlaces(event) === 0 ? texts.full : texts.open;
}
