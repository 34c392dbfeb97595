import type { Activity } from '@/domain/history/activity';
import { formatPlaceName } from '@/domain/places/place';
import { formatEventTitle } from '@/features/posts/services/confirmationLabels';
import { i18n } from '@/shared/i18n/i18n';
import { renderCsv, type CsvColumn } from '../export/renderCsv';
import { convertToHours, formatDescription, formatHost } from '../services/totalsLabels';
import type { ActivityReport } from './activityReport';

export function renderReportCsv({ activities, options }: ActivityReport): string {
  const headings = i18n.t('activityReport.columns', { returnObjects: true });
  const columns: CsvColumn<Activity>[] = [
    { heading: headings.date, getValue: ({ activityDate }) => activityDate, isDate: true },
    {
      heading: headings.category,
      getValue: ({ category }) => i18n.t(`categories.${category}.full`),
    },
    { heading: headings.description, getValue: formatDescription },
    {
      heading: headings.place,
      getValue: ({ place }) => (place ? formatPlaceName(place, i18n.language) : ''),
    },
    { heading: headings.minutes, getValue: ({ minutes }) => minutes },
    { heading: headings.hours, getValue: ({ minutes }) => convertToHours(minutes) },
    {
      heading: headings.confirmedHours,
      getValue: ({ confirmedMinutes }) => convertToHours(confirmedMinutes),
    },
    {
      heading: headings.event,
      getValue: ({ confirmation }) => (confirmation ? formatEventTitle(confirmation) : ''),
    },
    {
      heading: headings.host,
      getValue: ({ confirmation }) => (confirmation ? formatHost(confirmation) : ''),
    },
  ];
  if (options.hasPoints)
    columns.push({ heading: headings.points, getValue: ({ points }) => points });
  return renderCsv(columns, activities);
}
