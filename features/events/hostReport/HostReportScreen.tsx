import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { getPeriodAt, getPeriodRange } from '@/domain/history/period';
import { HoursChart } from '@/features/history/components/HoursChart';
import { DateRangeRows } from '@/features/history/export/DateRangeRows';
import { ExportButtons } from '@/features/history/export/ExportButtons';
import { EmptySummary, LoadingSummary } from '@/features/history/export/SummaryPlaceholder';
import { useAllPages } from '@/features/history/export/useAllPages';
import { formatShortRange } from '@/features/history/services/periodLabels';
import { useAccount } from '@/shared/account/account';
import { Scene } from '@/shared/components/illustrations/Scene';
import { Card } from '@/shared/components/ui/Card';
import { FigureRow } from '@/shared/components/ui/FigureRow';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { ScrollPage } from '@/shared/components/ui/ScrollPage';
import { SwitchRow } from '@/shared/components/ui/SwitchRow';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useCategoryColors } from '@/shared/theme/useCategoryColors';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';
import { getNow } from '@/shared/time/clock';
import { buildHostReport, formatHostTotals, formatQuantities, type HostReport } from './hostReport';
import { buildHostedEventsQuery } from './hostReportRepository';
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
      <RowGroup title={t('activityReport.contentSection')}>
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

function HostReportSummary({ report }: { report: HostReport }): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { rows, months, range } = report;
  const onlyEvent = rows.length === 1 ? rows[0]?.event : undefined;
  const category = onlyEvent?.category ?? 'community';
  const { background, foreground } = useCategoryColors(category);
  const quantities = formatQuantities(rows);
  if (rows.length === 0) return <EmptySummary message={t('hostReport.emptyMessage')} />;

  return (
    <Card>
      <View
        className="flex-row items-center gap-2 py-2.5 pl-4 pr-2"
        style={{ backgroundColor: background }}
      >
        <View className="flex-1 gap-0.5">
          <Typography variant="heading">
            {onlyEvent?.title ?? t('hostReport.documentTitle')}
          </Typography>
          <Typography variant="caption">{formatShortRange(range)}</Typography>
          {quantities !== '' && (
            <Typography variant="label" color={foreground}>
              {quantities}
            </Typography>
          )}
        </View>
        <Scene name={category} width={isNarrow ? 92 : 116} />
      </View>
      <FigureRow figures={formatHostTotals(report)} />
      {months.length > 1 && <HoursChart months={months} />}
    </Card>
  );
}
