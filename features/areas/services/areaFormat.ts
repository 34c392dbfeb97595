import { getJstDate } from '@/domain/time/calendar';
import { formatDate } from '@/shared/i18n/format';
import { getNow } from '@/shared/time/clock';

/** Formats a `YYYY-MM` month as "March", with the year unless it is the current one. */
export function formatMonth(month: string): string {
  const isCurrentYear = month.startsWith(getJstDate(getNow()).slice(0, 'YYYY'.length));
  return formatDate(
    `${month}-01`,
    isCurrentYear ? { month: 'long' } : { month: 'short', year: 'numeric' },
  );
}
