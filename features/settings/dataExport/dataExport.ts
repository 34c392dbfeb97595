import { strToU8, Zip, ZipPassThrough } from 'fflate';
import { EVENTS } from '@/domain/events/event';
import { POSTS } from '@/domain/posts/post';
import { getJstDate } from '@/domain/time/calendar';
import { USERS } from '@/domain/users/user';
import type { AppServices } from '@/shared/services/appServices';
import { getNow } from '@/shared/time/clock';
import { fetchOwnDocument, fetchOwnRecords, type ExportContext } from './exportRepository';
import { EXPORT_SECTIONS } from './exportSections';

export interface ExportProgress {
  /** From 0 to 1. */
  fraction: number;
  /** The records or photos fetched so far. */
  count: number;
  /** Known for photos only. */
  total?: number;
}

interface ExportRequest {
  account: ExportContext['account'];
  services: Pick<AppServices, 'fileSharer' | 'mediaStore'>;
  /** It throws to cancel the export. */
  onProgress: (progress: ExportProgress) => void;
}

interface ArchiveEntry {
  fileName: string;
  url: string;
}

/** Shares EXPORT_SECTIONS as one JSON file. */
export async function exportRecords(request: ExportRequest): Promise<void> {
  const { account, services, onProgress } = request;
  const sections = Object.entries(EXPORT_SECTIONS);
  const exportedAt = getNow();
  let count = 0;
  let finishedSectionCount = 0;

  function onRecords(recordCount: number): void {
    count += recordCount;
    onProgress({ fraction: finishedSectionCount / sections.length, count });
  }

  const entries = await Promise.all(
    sections.map(async ([name, fetchSection]) => {
      const value = await fetchSection({ account, onRecords });
      finishedSectionCount += 1;
      return [name, value] as const;
    }),
  );
  onProgress({ fraction: 1, count });
  await services.fileSharer.shareFile({
    fileName: `ichizen-data-${getJstDate(getNow())}.json`,
    mimeType: 'application/json',
    content: JSON.stringify({ exportedAt, ...Object.fromEntries(entries) }, null, 2),
  });
}

/** Shares the avatar and the photos of every post and event as one ZIP file, unless there are none. */
export async function exportPhotos(request: ExportRequest): Promise<void> {
  const entries = await listArchiveEntries({ ...request, onRecords: () => undefined });
  request.onProgress({ fraction: 0, count: 0, total: entries.length });
  if (entries.length === 0) return;
  await request.services.fileSharer.shareFile({
    fileName: `ichizen-photos-${getJstDate(getNow())}.zip`,
    mimeType: 'application/zip',
    content: streamArchive(request, entries),
  });
}

async function listArchiveEntries(context: ExportContext): Promise<ArchiveEntry[]> {
  const avatarUrl = (await fetchOwnDocument(context, USERS))?.avatarUrl;
  const posts = await fetchOwnRecords(context, POSTS, 'authorId');
  const covers = (await fetchOwnRecords(context, EVENTS, 'hostId')).flatMap(({ date, coverUrl }) =>
    coverUrl ? { activityDate: date, photoUrls: [coverUrl] } : [],
  );
  const entries = [...posts, ...covers]
    .sort((first, second) => first.activityDate.localeCompare(second.activityDate))
    .flatMap(({ activityDate, photoUrls }) => photoUrls.map((url) => ({ activityDate, url })))
    .map(({ activityDate, url }, index) => ({
      fileName: `${activityDate}_${index + 1}.webp`,
      url,
    }));
  return avatarUrl ? [{ fileName: 'profile.webp', url: avatarUrl }, ...entries] : entries;
}

/** Holds one photo in memory at a time. */
async function* streamArchive(
  { services, onProgress }: ExportRequest,
  entries: ArchiveEntry[],
): AsyncGenerator<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const [index, { fileName, url }] of entries.entries()) {
    const dataUri = await services.mediaStore.fetchHiddenUri(url, 'full');
    const file = new ZipPassThrough(fileName);
    archive.add(file);
    file.push(strToU8(atob(dataUri.slice(dataUri.indexOf(',') + 1)), true), true);
    yield* chunks.splice(0);
    onProgress({ fraction: (index + 1) / entries.length, count: index + 1, total: entries.length });
  }
  archive.end();
  yield* chunks;
}
