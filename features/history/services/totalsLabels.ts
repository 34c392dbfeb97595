import type { ActivityTotals } from '@/domain/history/activityTotals';
import { formatNumber } from '@/shared/i18n/format';
import { i18n } from '@/shared/i18n/i18n';

/** Formats `totalMinutes` as "45 min", "2 h" or "10 h 30 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return i18n.t('units.minutes', { count: minutes });
  return i18n.t(minutes === 0 ? 'history.hours' : 'history.hoursAndMinutes', { hours, minutes });
}

/** Returns the three figures that History, the report and its PDF show. */
export function formatTotals({
  postCount,
  minutes,
  points,
}: ActivityTotals): { label: string; value: string }[] {
  return [
    { label: i18n.t('history.activities'), value: formatNumber(postCount) },
    { label: i18n.t('history.timeGiven'), value: formatDuration(minutes) },
    { label: i18n.t('history.points'), value: `+${formatNumber(points)}` },
  ];
}
