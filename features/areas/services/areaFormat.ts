import { getJstDate } from '@/domain/time/calendar';
import { formatDate, formatDuration } from '@/shared/i18n/format';
import { getNow } from '@/shared/time/clock';

const MAX_EXACT_MINUTES = 10 * 60;

/** Formats an area's time, in whole hours from ten hours on. */
export function formatTotalTime(minutes: number): string {
  return formatDuration(minutes < MAX_EXACT_MINUTES ? minutes : minutes - (minutes % 60));
}

/** Formats a `YYYY-MM` month as "March", with the year unless it is the current one. */
export function formatMonth(month: string): string {
  const isCurrentYear = month.startsWith(getJstDate(getNow()).slice(0, 'YYYY'.length));
  return formatDate(
    `${month}-01`,
    isCurrentYear ? { month: 'long' } : { month: 'short', year: 'numeric' },
  );
}
