import type { MonthTotals } from '@/domain/history/activityTotals';
import { i18n } from '@/shared/i18n/i18n';
import { buildAxisLabels } from '../services/periodLabels';
import { formatBarHours } from '../services/totalsLabels';

const MAX_BAR_HEIGHT_PT = 56;
// The widths of A4 that a month's name and its hours need.
const MAX_NAMED_BAR_COUNT = 18;
const MAX_NUMBERED_BAR_COUNT = 36;

/** Renders hours by month. A single month has no chart, since the totals state its hours. */
export function renderMonthChart(title: string, months: MonthTotals[]): string {
  if (months.length < 2) return '';
  const maxMinutes = Math.max(1, ...months.map(({ minutes }) => minutes));
  const hasNumbers = months.length <= MAX_NUMBERED_BAR_COUNT;

  function formatHeight(minutes: number): string {
    return `height: ${((minutes / maxMinutes) * MAX_BAR_HEIGHT_PT).toFixed(1)}pt`;
  }

  const bars = months.map(
    ({ minutes, confirmedMinutes }) => `<div>
      ${hasNumbers || minutes === maxMinutes ? formatBarHours(minutes) : ''}
      <div class="column" style="${formatHeight(minutes)}"><div style="${formatHeight(confirmedMinutes)}"></div></div>
    </div>`,
  );
  const labels = buildAxisLabels(
    months,
    months.length > MAX_NAMED_BAR_COUNT ? 'year' : 'short',
  ).map(({ label, barCount }) => `<div style="flex: ${barCount}">${label}</div>`);
  const legend = months.some(({ confirmedMinutes }) => confirmedMinutes > 0)
    ? `<span class="legend">■ ${i18n.t('history.confirmedTime')}</span>`
    : '';

  return `<section>
    <h2>${title}${legend}</h2>
    <div class="months">${bars.join('')}</div>
    <div class="axis">${labels.join('')}</div>
  </section>`;
}
