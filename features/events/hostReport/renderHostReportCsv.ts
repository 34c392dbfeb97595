import { formatPlaceName } from '@/domain/places/place';
import { renderCsv, type CsvColumn } from '@/features/history/export/renderCsv';
import { convertToHours } from '@/features/history/services/totalsLabels';
import { formatTime } from '@/shared/i18n/format';
import { i18n } from '@/shared/i18n/i18n';
import type { HostReport, HostReportRow, ListsByEvent } from './hostReport';

/** `names` is `null` unless the host chose to include them. */
export function renderHostReportCsv({ rows }: HostReport, names: ListsByEvent | null): string {
  const headings = {
    ...i18n.t('activityReport.columns', { returnObjects: true }),
    ...i18n.t('hostReport.columns', { returnObjects: true }),
  };
  const columns: CsvColumn<HostReportRow>[] = [
    { heading: headings.date, getValue: ({ event }) => event.date, isDate: true },
    {
      heading: headings.startTime,
      getValue: ({ event }) => formatTime(event.startsAt),
      isDate: true,
    },
    { heading: headings.event, getValue: ({ event }) => event.title },
    { heading: i18n.t('hostReport.groupName'), getValue: ({ event }) => event.groupName ?? '' },
    {
      heading: headings.category,
      getValue: ({ event }) => i18n.t(`categories.${event.category}.full`),
    },
    {
      heading: headings.place,
      getValue: ({ event }) => formatPlaceName(event.place, i18n.language),
    },
    { heading: headings.minutes, getValue: ({ result }) => result.minutes },
    { heading: headings.checkedIn, getValue: ({ result }) => result.checkedInCount },
    { heading: headings.guests, getValue: ({ result }) => result.guestCount },
    { heading: i18n.t('hostReport.people'), getValue: ({ peopleCount }) => peopleCount },
    { heading: headings.totalHours, getValue: ({ totalMinutes }) => convertToHours(totalMinutes) },
    { heading: headings.amount, getValue: ({ result }) => result.quantity?.amount ?? '' },
    { heading: headings.unit, getValue: ({ result }) => result.quantity?.unit ?? '' },
  ];
  if (names) {
    columns.push({
      heading: headings.names,
      getValue: ({ event }) => names.get(event.id)?.join(i18n.t('hostReport.nameSeparator')) ?? '',
    });
  }
  return renderCsv(columns, rows);
}
