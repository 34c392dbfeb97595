import { formatPlaceName } from '@/domain/places/place';
import { escapeHtml } from '@/domain/text/escapeHtml';
import {
  renderDocument,
  renderFields,
  renderSealBox,
  renderTable,
  type TableColumn,
} from '@/features/history/export/renderDocument';
import { renderMonthChart } from '@/features/history/export/renderMonthChart';
import { formatFullDate, formatFullRange } from '@/features/history/services/periodLabels';
import { formatDuration, formatNumber, formatTime, joinDetails } from '@/shared/i18n/format';
import { i18n } from '@/shared/i18n/i18n';
import {
  formatHostTotals,
  formatQuantities,
  type HostReport,
  type HostReportRow,
  type ListsByEvent,
} from './hostReport';

interface HostReportDetails {
  hostName: string;
  issueDate: string;
  /** `null` unless the host chose to include them. */
  names: ListsByEvent | null;
  photoUris: ListsByEvent;
}

export function renderHostReportHtml(report: HostReport, details: HostReportDetails): string {
  const { rows } = report;
  const groupNames = new Set(rows.map(({ event }) => event.groupName));
  const quantities = { label: i18n.t('hostReport.columns.result'), value: formatQuantities(rows) };

  return renderDocument({
    title: i18n.t('hostReport.documentTitle'),
    source: i18n.t('hostReport.source'),
    scene: 'community',
    sections: [
      renderFields('details', [
        { label: i18n.t('hostReport.groupName'), value: joinDetails(...groupNames) },
        { label: i18n.t('hostReport.hostName'), value: details.hostName },
      ]),
      renderFields('details', [
        { label: i18n.t('activityReport.period'), value: formatFullRange(report.range) },
        { label: i18n.t('activityReport.issuedOn'), value: formatFullDate(details.issueDate) },
      ]),
      renderFields('totals', formatHostTotals(report).concat(quantities.value ? quantities : [])),
      `<p>${i18n.t('hostReport.note')}</p>`,
      renderMonthChart(i18n.t('history.hoursByMonth'), report.months),
      renderSealBox(i18n.t('hostReport.sealTitle')),
      renderTable(i18n.t('hostReport.events'), listColumns(report, details), rows),
      renderPhotos(rows, details.photoUris),
    ],
  });
}

function listColumns(
  report: HostReport,
  { names }: HostReportDetails,
): TableColumn<HostReportRow>[] {
  const headings = i18n.t('activityReport.columns', { returnObjects: true });
  return [
    {
      className: 'date',
      heading: headings.date,
      renderCell: ({ event }) => `${event.date}<br>${formatTime(event.startsAt)}`,
      total: i18n.t('activityReport.total'),
    },
    {
      className: 'description',
      heading: headings.event,
      renderCell: (row) => renderDescription(row, names?.get(row.event.id) ?? []),
    },
    {
      className: 'duration',
      heading: headings.duration,
      renderCell: ({ result }) => formatDuration(result.minutes),
    },
    {
      className: 'number',
      heading: i18n.t('hostReport.columns.people'),
      renderCell: ({ peopleCount }) => formatNumber(peopleCount),
      total: formatNumber(report.peopleCount),
    },
    {
      className: 'duration',
      heading: i18n.t('hostReport.totalTime'),
      renderCell: ({ totalMinutes }) => formatDuration(totalMinutes),
      total: formatDuration(report.totalMinutes),
    },
    {
      className: 'number',
      heading: i18n.t('hostReport.columns.result'),
      renderCell: (row) => escapeHtml(formatQuantities([row])),
    },
  ];
}

function renderDescription({ event, result }: HostReportRow, names: string[]): string {
  const { checkedInCount, guestCount } = result;
  const notes = [
    formatPlaceName(event.place, i18n.language),
    i18n.t('hostReport.peopleBreakdown', { checkedInCount, guestCount }),
    names.join(i18n.t('hostReport.nameSeparator')),
  ].map((note) => `<div class="note">${escapeHtml(note)}</div>`);
  return `<strong>${escapeHtml(event.title)}</strong>${notes.join('')}`;
}

function renderPhotos(rows: HostReportRow[], photoUris: ListsByEvent): string {
  const figures = rows.flatMap(({ event }) =>
    (photoUris.get(event.id) ?? []).map(
      (uri) => `<figure>
        <img alt="" src="${escapeHtml(uri)}">
        <figcaption class="note">${escapeHtml(joinDetails(event.date, event.title))}</figcaption>
      </figure>`,
    ),
  );
  if (figures.length === 0) return '';
  return `<section>
    <h2>${i18n.t('activityReport.photos')}</h2>
    <div class="photos">${figures.join('')}</div>
  </section>`;
}
