import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { getPeriodAt, getPeriodRange } from '@/domain/history/period';
import { getJstDate } from '@/domain/time/calendar';
import { Banner } from '@/shared/components/ui/Banner';
import { Card } from '@/shared/components/ui/Card';
import { FigureRow } from '@/shared/components/ui/FigureRow';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { ScrollPage } from '@/shared/components/ui/ScrollPage';
import { SwitchRow } from '@/shared/components/ui/SwitchRow';
import { formatDuration, formatTotalTime } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useServices } from '@/shared/services/appServices';
import type { MediaStore } from '@/shared/services/mediaStore/mediaStore';
import { useStoredValue } from '@/shared/storage/useStoredValue';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';
import { getNow } from '@/shared/time/clock';
import { HoursChart } from '../components/HoursChart';
import { DateRangeRows } from '../export/DateRangeRows';
import { ExportButtons, type ReportFiles } from '../export/ExportButtons';
import { EmptySummary, LoadingSummary } from '../export/SummaryPlaceholder';
import {
  DEFAULT_REPORT_OPTIONS,
  formatReportTotals,
  type ActivityReport,
  type ReportOptions,
} from './activityReport';
import { CategoriesRow } from './CategoriesRow';
import { IdentityRow } from './IdentityRow';
import { renderReportCsv } from './renderReportCsv';
import { renderReportHtml } from './renderReportHtml';
import { EMPTY_IDENTITY, SAVED_IDENTITY, type ReportIdentity } from './reportIdentity';
import { fetchPhotoUris, listCoverPhotos, MAX_REPORT_PHOTO_COUNT } from './reportPhotos';
import { useActivityReport } from './useActivityReport';

// The century bounds the number of months that a link can make the chart draw.
const dateSchema = z.iso.date().startsWith('20');
const rangeParamsSchema = z
  .object({ firstDate: dateSchema, lastDate: dateSchema })
  .refine(({ firstDate, lastDate }) => firstDate <= lastDate);

export function ActivityReportScreen(): ReactNode {
  const { t } = useTranslation();
  const { mediaStore } = useServices();
  const params = useLocalSearchParams();
  const [options, setOptions] = useState<ReportOptions>(() => ({
    ...DEFAULT_REPORT_OPTIONS,
    range:
      rangeParamsSchema.safeParse(params).data ??
      getPeriodRange(getPeriodAt(getNow(), 'fiscalYear')),
  }));
  const savedIdentity = useStoredValue(SAVED_IDENTITY);
  const [editedIdentity, setEditedIdentity] = useState<ReportIdentity>();
  const identity = editedIdentity ?? savedIdentity ?? EMPTY_IDENTITY;
  const { report, hiddenPostCount, progress, error, retry } = useActivityReport(options);
  const files = report?.activities.length ? buildFiles(report, identity, mediaStore) : null;
  const exceedsPhotoLimit = report && listCoverPhotos(report).length > MAX_REPORT_PHOTO_COUNT;

  function changeOptions(changes: Partial<ReportOptions>): void {
    setOptions({ ...options, ...changes });
  }

  return (
    <ScrollPage title={t('activityReport.title')} footer={<ExportButtons files={files} />}>
      {report ? (
        <ReportSummary report={report} />
      ) : (
        <LoadingSummary progress={progress} error={error} onRetry={retry} />
      )}
      {hiddenPostCount > 0 && (
        <Banner
          icon="eye-off"
          message={t('activityReport.hiddenCount', { count: hiddenPostCount })}
        />
      )}
      <RowGroup title={t('activityReport.scopeSection')}>
        <DateRangeRows range={options.range} onChange={(range) => changeOptions({ range })} />
        <CategoriesRow
          categories={options.categories}
          onChange={(categories) => changeOptions({ categories })}
        />
      </RowGroup>
      <RowGroup title={t('activityReport.contentSection')}>
        <IdentityRow identity={identity} onSaved={setEditedIdentity} />
        <SwitchRow
          icon="lock-closed"
          tone="secondary"
          label={t('activityReport.privatePosts')}
          isOn={options.hasPrivatePosts}
          onChange={(hasPrivatePosts) => changeOptions({ hasPrivatePosts })}
        />
        <SwitchRow
          icon="images"
          tone="secondary"
          label={t('activityReport.photos')}
          description={
            exceedsPhotoLimit
              ? t('activityReport.photoLimit', { count: MAX_REPORT_PHOTO_COUNT })
              : undefined
          }
          isOn={options.hasPhotos}
          onChange={(hasPhotos) => changeOptions({ hasPhotos })}
        />
        <SwitchRow
          icon="sparkles"
          tone="secondary"
          label={t('history.points')}
          isOn={options.hasPoints}
          onChange={(hasPoints) => changeOptions({ hasPoints })}
        />
      </RowGroup>
    </ScrollPage>
  );
}

function ReportSummary({ report }: { report: ActivityReport }): ReactNode {
  const { t } = useTranslation();
  const formatMinutes = useIsNarrow() ? formatTotalTime : formatDuration;
  if (report.activities.length === 0)
    return <EmptySummary message={t('activityReport.emptyMessage')} />;
  return (
    <Card>
      <FigureRow figures={formatReportTotals(report, formatMinutes)} />
      {report.months.length > 1 && <HoursChart months={report.months} />}
    </Card>
  );
}

function buildFiles(
  report: ActivityReport,
  identity: ReportIdentity,
  mediaStore: MediaStore,
): ReportFiles {
  const { firstDate, lastDate } = report.options.range;
  return {
    baseName: `ichizen-report_${firstDate}_${lastDate}`,
    csv: () => renderReportCsv(report),
    pdf: async (onProgress) =>
      renderReportHtml(report, {
        ...identity,
        issueDate: getJstDate(getNow()),
        photoUris: await fetchPhotoUris(mediaStore, report, onProgress),
      }),
  };
}
