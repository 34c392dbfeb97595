import type { Confirmation } from '@/domain/events/confirmation';
import type { Activity } from '@/domain/history/activity';
import type { ActivityTotals } from '@/domain/history/activityTotals';
import { formatEventTitle, formatHostName } from '@/features/posts/services/confirmationLabels';
import { formatDuration, formatNumber } from '@/shared/i18n/format';
import { i18n } from '@/shared/i18n/i18n';

export interface Figure {
  label: string;
  value: string;
}

/** Returns the activity count and the time given, followed by the figures that `options` add. */
export function formatTotals(
  { activityCount, minutes, confirmedMinutes, points }: ActivityTotals,
  options: { hasConfirmedTime?: boolean; hasPoints: boolean },
  formatMinutes = formatDuration,
): Figure[] {
  const figures: Figure[] = [
    { label: i18n.t('history.activities'), value: formatNumber(activityCount) },
    { label: i18n.t('history.timeGiven'), value: formatMinutes(minutes) },
  ];
  if (options.hasConfirmedTime) {
    figures.push({
      label: i18n.t('history.confirmedTime'),
      value: formatMinutes(confirmedMinutes),
    });
  }
  if (options.hasPoints) {
    figures.push({ label: i18n.t('history.points'), value: `+${formatNumber(points)}` });
  }
  return figures;
}

/** By default it keeps four decimals: with two, 2,000 rows of 5 minutes would sum to 7 hours less. */
export function convertToHours(minutes: number, decimalCount = 4): number {
  return Number((minutes / 60).toFixed(decimalCount));
}

/** Formats the hours above a chart's bar, with a decimal below 10. An empty bar has no label. */
export function formatBarHours(minutes: number): string {
  return minutes === 0 ? '' : formatNumber(convertToHours(minutes, minutes < 600 ? 1 : 0));
}

/** Formats the host as "Takeshi", or as "Takeshi (Ishikawa Neighbourhood Association)". */
export function formatHost(confirmation: Confirmation): string {
  const { groupName } = confirmation;
  const hostName = formatHostName(confirmation);
  return groupName ? i18n.t('history.hostOfGroup', { hostName, groupName }) : hostName;
}

export function formatDescription({ text, post, confirmation }: Activity): string {
  return confirmation && !post ? formatEventTitle(confirmation) : text;
}
