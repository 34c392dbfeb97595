import { getJstDate } from '@/domain/time/calendar';
import type { ReportFiles } from '@/features/history/export/ExportButtons';
import { mapWithProgress, type ProgressListener } from '@/features/history/export/mapWithProgress';
import { useBlockedUserIds } from '@/features/safety/hooks/useBlockedUserIds';
import { useAccount } from '@/shared/account/account';
import { useCurrentUser } from '@/shared/account/currentUser';
import { useServices } from '@/shared/services/appServices';
import { getNow } from '@/shared/time/clock';
import type { HostReport, HostReportRow, ListsByEvent } from './hostReport';
import { fetchLatestEventPosts, fetchParticipantNames } from './hostReportRepository';
import { renderHostReportCsv } from './renderHostReportCsv';
import { renderHostReportHtml } from './renderHostReportHtml';

/** Shared by the latest events. Each adds about 1.5 MB to a PDF that must fit in an e-mail. */
export const MAX_HOST_PHOTO_COUNT = 6;

export interface HostReportOptions {
  hasPhotos: boolean;
  hasNames: boolean;
}

/** Names and photos are read on export, and only if `options` include them. */
export function useHostReportFiles(
  report: HostReport | undefined,
  options: HostReportOptions,
): ReportFiles | null {
  const account = useAccount();
  const { displayName } = useCurrentUser();
  const { mediaStore } = useServices();
  const blockedIds = useBlockedUserIds();
  if (!report?.rows.length) return null;
  const { rows, range } = report;
  const photoRows = options.hasPhotos ? rows.slice(-MAX_HOST_PHOTO_COUNT) : [];

  async function fetchPhotoEntry({ event }: HostReportRow): Promise<[string, string[]]> {
    const posts = await fetchLatestEventPosts(account, event.id);
    const uris = posts
      .flatMap(({ authorId, photoUrls }) => (blockedIds.has(authorId) ? [] : photoUrls))
      .concat(event.coverUrl ?? [])
      .slice(0, Math.floor(MAX_HOST_PHOTO_COUNT / photoRows.length))
      .map((url) => mediaStore.resolveUri(url, 'card'));
    return [event.id, uris];
  }

  async function fetchNameEntry({ event }: HostReportRow): Promise<[string, string[]]> {
    return [event.id, await fetchParticipantNames(account, event.id)];
  }

  async function fetchNames(onProgress: ProgressListener): Promise<ListsByEvent | null> {
    return options.hasNames
      ? new Map(await mapWithProgress(rows, fetchNameEntry, onProgress))
      : null;
  }

  return {
    baseName: `ichizen-host-report_${range.firstDate}_${range.lastDate}`,
    csv: async (onProgress) => renderHostReportCsv(report, await fetchNames(onProgress)),
    pdf: async (onProgress) =>
      renderHostReportHtml(report, {
        hostName: displayName,
        issueDate: getJstDate(getNow()),
        names: await fetchNames(onProgress),
        photoUris: new Map(await mapWithProgress(photoRows, fetchPhotoEntry, onProgress)),
      }),
  };
}
