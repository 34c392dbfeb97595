import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

// Japan has no daylight saving time, so a fixed offset is exact.
const JST_OFFSET_MS = 9 * 60 * 60 * 1000;

/** Returns the `YYYY-MM-DD` date of `instant` in Asia/Tokyo. */
export function getJstDate(instant: Date): string {
  return new Date(instant.getTime() + JST_OFFSET_MS).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Returns the `YYYY-MM` month of `instant` in Asia/Tokyo. */
export function getJstMonth(instant: Date): string {
  return getJstDate(instant).slice(0, 'YYYY-MM'.length);
}

/** Returns the instant at which `date` starts in Asia/Tokyo. */
export function getJstDayStart(date: string): Date {
  return new Date(`${date}T00:00:00+09:00`);
}

/** Returns the `YYYY-MM-DD` date of `localDate` in the device's time zone. */
export function formatLocalDate(localDate: Date): string {
  return formatISO(localDate, { representation: 'date' });
}

export function shiftDate(date: string, dayCount: number): string {
  return formatLocalDate(addDays(parseISO(date), dayCount));
}

/** Returns the `YYYY-MM` month of a `YYYY-MM-DD` date. */
export function getMonthOfDate(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

/** Returns 1–12 for a `YYYY-MM` month or a `YYYY-MM-DD` date. */
export function getMonthNumber(monthOrDate: string): number {
  return Number(monthOrDate.slice('YYYY-'.length, 'YYYY-MM'.length));
}

export function getYearNumber(date: string): number {
  return Number(date.slice(0, 'YYYY'.length));
}

/** Moves a `YYYY-MM` month by `monthCount`. */
export function shiftMonth(month: string, monthCount: number): string {
  return getMonthOfDate(formatLocalDate(addMonths(parseISO(month), monthCount)));
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: string): string {
  return formatLocalDate(startOfISOWeek(parseISO(date)));
}
