import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

// No time zone changes its offset on this date, so every time of day exists on it.
const REFERENCE_DATE = '2025-01-15';

/** Returns the instant at which the device's clock shows the `HH:mm` `time` on `date`. */
export function parseLocalTime(time: string, date = REFERENCE_DATE): Date {
  return parseISO(`${date}T${time}`);
}

/** Returns the `HH:mm` time of `instant` in the device's time zone. */
export function formatLocalTime(instant: Date): string {
  return formatISO(instant, { representation: 'time' }).slice(0, 'HH:mm'.length);
}
