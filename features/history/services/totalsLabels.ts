import type { ActivityTotals } from '@/domain/history/activityTotals';
import { formatDuration, formatNumber } from '@/shared/i18n/format';
import { i18n } from '@/shared/i18n/i18n';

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
