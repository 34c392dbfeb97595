import type { Activity } from '@/domain/history/activity';
import type { CategoryTotals } from '@/domain/history/activityTotals';
import { CATEGORY_SYMBOLS } from '@/domain/illustrations/categorySymbols';
import { renderSvg } from '@/domain/illustrations/illustration';
import { formatPlaceName } from '@/domain/places/place';
import { escapeHtml } from '@/domain/text/escapeHtml';
import { isolateDirection } from '@/domain/users/personName';
import { formatEventTitle } from '@/features/posts/services/confirmationLabels';
import { formatDuration, formatNumber, joinDetails } from '@/shared/i18n/format';
import { i18n } from '@/shared/i18n/i18n';
import { CATEGORY_COLORS } from '@/shared/theme/categoryColors';
import {
  renderDocument,
  renderFields,
  renderSealBox,
  renderTable,
  type TableColumn,
} from '../export/renderDocument';
import { renderMonthChart } from '../export/renderMonthChart';
import { formatFullDate, formatFullRange } from '../services/periodLabels';
import { formatDescription, formatHost } from '../services/totalsLabels';
import { formatReportTotals, type ActivityReport } from './activityReport';
import type { ReportIdentity } from './reportIdentity';

interface ReportDetails extends ReportIdentity {
  issueDate: string;
  /** By activity id. */
  photoUris: Map<string, string>;
}

export function renderReportHtml(report: ActivityReport, details: ReportDetails): string {
  const { options, totals, categories } = report;
  const source = totals.confirmedMinutes > 0 ? 'partlyConfirmed' : 'selfReported';

  return renderDocument({
    title: i18n.t('activityReport.documentTitle'),
    source: i18n.t(`activityReport.${source}.title`),
    scene: categories[0]?.category ?? 'community',
    sections: [
      renderFields('details', [
        { label: i18n.t('activityReport.fullName'), value: details.fullName },
        { label: i18n.t('activityReport.affiliation'), value: details.affiliation },
      ]),
      renderFields('details', [
        { label: i18n.t('activityReport.period'), value: formatFullRange(options.range) },
        { label: i18n.t('activityReport.issuedOn'), value: formatFullDate(details.issueDate) },
      ]),
      renderFields('totals', formatReportTotals(report)),
      `<p>${i18n.t(`activityReport.${source}.note`)}</p>`,
      renderMonthChart(i18n.t('history.hoursByMonth'), report.months),
      `<section>
        <h2>${i18n.t('activityReport.hoursByCategory')}</h2>
        <div class="categories">${categories.map(renderCategoryBar).join('')}</div>
      </section>`,
      renderSealBox(i18n.t('activityReport.organisation.title')),
      renderTable(
        i18n.t('activityReport.listTitle'),
        listColumns(report, details),
        report.activities,
      ),
    ],
  });
}

function renderCategoryBar({
  category,
  activityCount,
  minutes,
  barFraction,
}: CategoryTotals): string {
  const color = CATEGORY_COLORS[category].foreground;
  const count = i18n.t('history.activityCount', { count: activityCount });
  return `<div>${renderSvg(CATEGORY_SYMBOLS[category], 26)}<div>
    ${i18n.t(`categories.${category}.short`)}
    <span>${joinDetails(count, `<strong>${formatDuration(minutes)}</strong>`)}</span>
    <div class="bar" style="width: ${barFraction * 100}%; background: ${color}"></div>
  </div></div>`;
}

function listColumns(
  { totals, options }: ActivityReport,
  { photoUris }: ReportDetails,
): TableColumn<Activity>[] {
  const headings = i18n.t('activityReport.columns', { returnObjects: true });
  const columns: TableColumn<Activity>[] = [
    {
      className: 'date',
      heading: headings.date,
      renderCell: ({ activityDate }) => activityDate,
      total: i18n.t('activityReport.total'),
    },
    {
      className: 'category',
      heading: headings.category,
      renderCell: ({ category }) => i18n.t(`categories.${category}.short`),
    },
    {
      className: 'description',
      heading: headings.description,
      renderCell: (activity) => renderDescription(activity, photoUris.get(activity.id)),
    },
    {
      className: 'place',
      heading: headings.place,
      renderCell: ({ place }) => (place ? escapeHtml(formatPlaceName(place, i18n.language)) : ''),
    },
    {
      className: 'duration',
      heading: headings.duration,
      renderCell: ({ minutes }) => formatDuration(minutes),
      total: formatDuration(totals.minutes),
    },
  ];
  if (options.hasPoints) {
    columns.push({
      className: 'number',
      heading: headings.points,
      renderCell: ({ points }) => String(points),
      total: formatNumber(totals.points),
    });
  }
  return columns;
}

function renderDescription(activity: Activity, photoUri: string | undefined): string {
  const { confirmation } = activity;
  const text = formatDescription(activity);
  const photo = photoUri ? `<img alt="" src="${escapeHtml(photoUri)}">` : '';
  if (!confirmation) return photo + escapeHtml(text);
  const statement = i18n.t('activityReport.confirmation', {
    duration: formatDuration(confirmation.minutes),
    host: isolateDirection(formatHost(confirmation)),
    event: isolateDirection(formatEventTitle(confirmation)),
  });
  return `${photo}${escapeHtml(text)}<div class="confirmed">✓ ${escapeHtml(statement)}</div>`;
}
