import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { getJstDate, getJstDayStart } from '@/domain/time/calendar';
import { getAppLanguage, i18n } from './i18n';

const MAX_EXACT_MINUTES = 10 * 60;

// These read the current language. A component that calls useTranslation re-renders on a change.

function getLocale(): string {
  return getAppLanguage() === 'ja' ? 'ja-JP' : 'en-GB';
}

// Building a formatter costs far more than using it, and toLocaleString builds one for each call.
const numberFormats: Record<string, Intl.NumberFormat> = {};
const dateTimeFormats: Record<string, Intl.DateTimeFormat> = {};

function formatInstant(instant: Date, options: Intl.DateTimeFormatOptions): string {
  const locale = getLocale();
  const key = JSON.stringify([locale, options]);
  dateTimeFormats[key] ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'Asia/Tokyo' });
  return dateTimeFormats[key].format(instant);
}

export function formatNumber(value: number): string {
  const locale = getLocale();
  numberFormats[locale] ??= new Intl.NumberFormat(locale);
  return numberFormats[locale].format(value);
}

/** Formats `totalMinutes` as "45 min", "2 h" or "10 h 30 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return i18n.t('units.minutes', { count: minutes });
  return i18n.t(minutes === 0 ? 'units.hours' : 'units.hoursAndMinutes', { hours, minutes });
}

/** Like formatDuration, but in completed hours from ten hours on. */
export function formatTotalTime(minutes: number): string {
  return formatDuration(minutes < MAX_EXACT_MINUTES ? minutes : minutes - (minutes % 60));
}

/** Formats a `YYYY-MM-DD` date. */
export function formatDate(date: string, options: Intl.DateTimeFormatOptions): string {
  return formatInstant(getJstDayStart(date), options);
}

/** Formats a `YYYY-MM-DD` date as "3 April", with the year unless it is the year of `now`. */
export function formatDay(date: string, now: Date): string {
  const isCurrentYear = date.startsWith(getJstDate(now).slice(0, 'YYYY'.length));
  return formatDate(date, {
    day: 'numeric',
    month: 'long',
    year: isCurrentYear ? undefined : 'numeric',
  });
}

/** Formats the time of day of `instant` in Asia/Tokyo. */
export function formatTime(instant: Date): string {
  return formatInstant(instant, { hour: '2-digit', minute: '2-digit' });
}

/** Formats `instant` as "12 min ago" within a day of `now`, and as its date after that. */
export function formatAge(instant: Date, now: Date): string {
  const minuteCount = differenceInMinutes(now, instant);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return i18n.t('units.justNow');
  if (hourCount < 1) return i18n.t('units.minutesAgo', { count: minuteCount });
  if (hourCount < 24) return i18n.t('units.hoursAgo', { count: hourCount });
  return formatDay(getJstDate(instant), now);
}

/** `false` or `null` where it does not apply. */
export type Detail = string | false | null;

/** Joins the details that apply with the language's middle dot. */
export function joinDetails(...details: Detail[]): string {
  return details.filter(Boolean).join(i18n.t('ui.separator'));
}
