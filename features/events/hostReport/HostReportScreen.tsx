import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getPeriodAt, getPeriodRange } from '@/domain/history/period';
import { DateRangeRows } from '@/features/history/export/DateRangeRows';
import { ExportButtons } from '@/features/history/export/ExportButtons';
import { LoadingSummary } from '@/features/history/export/SummaryPlaceholder';
import { useAllPages } from '@/features/history/export/useAllPages';
import { useAccount } from '@/shared/account/account';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { ScrollPage } from '@/shared/components/ui/ScrollPage';
import { SectionLabel } from '@/shared/components/ui/SectionLabel';
import { SwitchRow } from '@/shared/components/ui/SwitchRow';
import { getNow } from '@/shared/time/clock';
import { buildHostReport } from './hostReport';
import { buildHostedEventsQuery } from './hostReportRepository';
import { HostReportSummary } from './HostReportSummary';
import {
  MAX_HOST_PHOTO_COUNT,
  useHostReportFiles,
  type HostReportOptions,
} from './useHostReportFiles';

/** Reports the event of the route's `eventId`, or else the events of a period. */
export function HostReportScreen(): ReactNode {
  const { t } = useTranslation();
  const { eventId } = useLocalSearchParams<{ eventId?: string }>();
  const [range, setRange] = useState(() => getPeriodRange(getPeriodAt(getNow(), 'fiscalYear')));
  const [options, setOptions] = useState<HostReportOptions>({ hasPhotos: true, hasNames: false });
  const events = useAllPages(buildHostedEventsQuery(useAccount(), eventId ? { eventId } : range));
  const eventDate = eventId && events.items?.[0]?.date;
  const report =
    events.items &&
    buildHostReport(
      events.items,
      eventDate ? { firstDate: eventDate, lastDate: eventDate } : range,
    );
  const files = useHostReportFiles(report, options);

  return (
    <ScrollPage title={t('hostReport.title')} footer={<ExportButtons files={files} />}>
      {report ? (
        <HostReportSummary report={report} />
      ) : (
        <LoadingSummary error={events.error} onRetry={events.retry} />
      )}
      {!eventId && (
        <RowGroup>
          <DateRangeRows range={range} onChange={setRange} />
        </RowGroup>
      )}
      <SectionLabel>{t('activityReport.contentSection')}</SectionLabel>
      <RowGroup>
        <SwitchRow
          icon="images"
          tone="secondary"
          label={t('activityReport.photos')}
          description={t('hostReport.photosHint', { count: MAX_HOST_PHOTO_COUNT })}
          isOn={options.hasPhotos}
          onChange={(hasPhotos) => setOptions({ ...options, hasPhotos })}
        />
        <SwitchRow
          icon="people"
          tone="secondary"
          label={t('hostReport.names')}
          description={t('hostReport.namesHint')}
          isOn={options.hasNames}
          onChange={(hasNames) => setOptions({ ...options, hasNames })}
        />
      </RowGroup>
    </ScrollPage>
  );
}
