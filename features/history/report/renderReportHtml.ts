import type { CategoryTotals } from '@/domain/history/activityTotals';
import { escapeHtml } from '@/domain/text/escapeHtml';
import { formatDuration, formatNumber } from '@/shared/i18n/format';
import { i18n } from '@/shared/i18n/i18n';
import { CATEGORY_STYLES } from '@/shared/theme/categoryStyles';
import { formatFullDate, formatPeriodRange } from '../services/periodLabels';
import { formatTotals } from '../services/totalsLabels';
import { REPORT_COLUMNS, type ActivityReport, type ReportRow } from './activityReport';
import { REPORT_STYLESHEET } from './reportStylesheet';

interface ReportHeader {
  displayName: string;
  issueDate: string;
}

/** Returns a self-contained document for printing on A4. */
export function renderReportHtml(
  report: ActivityReport,
  { displayName, issueDate }: ReportHeader,
): string {
  const title = i18n.t('activityReport.documentTitle');
  const stamp = i18n.t('activityReport.selfReported');
  const details = [
    { label: i18n.t('activityReport.displayName'), value: displayName },
    { label: i18n.t('activityReport.period'), value: formatPeriodRange(report.period) },
    { label: i18n.t('activityReport.issuedOn'), value: formatFullDate(issueDate) },
  ];
  const signatures = [
    { label: i18n.t('activityReport.signature'), value: '' },
    { label: i18n.t('activityReport.confirmation'), value: '' },
  ];

  return `<!doctype html>
<html lang="${i18n.language}">
<head>
  <meta charset="utf-8">
  <title>${title}</title>
  <style>
    ${REPORT_STYLESHEET}
    @page { @bottom-left { content: 'Ichizen · ${stamp}'; font: 8pt sans-serif; } }
  </style>
</head>
<body>
  <header>
    <div><div class="brand">Ichizen</div><h1>${title}</h1></div>
    <div class="stamp">${stamp}</div>
  </header>
  <p>${i18n.t('activityReport.selfReportedNote')}</p>
  ${renderFields('details', details)}
  ${renderFields('signatures', signatures)}
  ${renderFields('totals', formatTotals(report.totals))}
  <h2>${i18n.t('activityReport.chartTitle')}</h2>
  <table class="chart">${report.categories.map(renderChartRow).join('')}</table>
  <h2>${i18n.t('activityReport.listTitle')}</h2>
  ${renderActivityTable(report)}
</body>
</html>`;
}

function renderFields(className: string, fields: { label: string; value: string }[]): string {
  const items = fields.map(
    ({ label, value }) => `<div><dt>${label}</dt><dd>${escapeHtml(value)}</dd></div>`,
  );
  return `<dl class="${className}">${items.join('')}</dl>`;
}

function renderChartRow({ category, postCount, minutes, barFraction }: CategoryTotals): string {
  const color = CATEGORY_STYLES[category].light.foreground;
  return `<tr>
    <td class="label">${i18n.t(`categories.${category}.full`)}</td>
    <td><div class="bar" style="width: ${barFraction * 100}%; background: ${color}"></div></td>
    <td class="value">${i18n.t('history.activityCount', { count: postCount })}</td>
    <td class="value"><strong>${formatDuration(minutes)}</strong></td>
  </tr>`;
}

function renderActivityTable({ rows, totals }: ActivityReport): string {
  const headerCells = REPORT_COLUMNS.map(
    (column) => `<th class="${column}">${i18n.t(`activityReport.columns.${column}`)}</th>`,
  );
  // The total is not a <tfoot>, which would repeat on every page.
  return `<table class="activities">
    <thead><tr>${headerCells.join('')}</tr></thead>
    <tbody>
      ${rows.map(renderActivityRow).join('\n')}
      <tr>
        <th colspan="4">${i18n.t('activityReport.total')}</th>
        <th class="minutes">${formatNumber(totals.minutes)}</th>
        <th class="points">${formatNumber(totals.points)}</th>
      </tr>
    </tbody>
  </table>`;
}

function renderActivityRow(row: ReportRow): string {
  const cells = REPORT_COLUMNS.map(
    (column) => `<td class="${column}">${escapeHtml(String(row[column]))}</td>`,
  );
  return `<tr>${cells.join('')}</tr>`;
}
