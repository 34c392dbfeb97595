import { parseUploadId } from '@/domain/media/uploadUrl';
import { listSnapshotPhotoUrls, REPORTS } from '@/domain/safety/report';
import { addDays } from 'date-fns/addDays';
import type { Transaction } from 'firebase-admin/firestore';
import { getCollection } from '../runtime/database';
import { parseRows } from '../runtime/parseOrReport';
import type { ServerServices } from '../runtime/services';
import { deleteUpload, UPLOADS, type UploadTarget } from './uploads';

const REPORTED_PHOTO_RETENTION_DAYS = 90;

/**
 * Deletes the photos that `target` no longer shows, but retains for moderators those in a report's
 * snapshot. `urls` must come from the target as read in `transaction`. It reads and then writes.
 */
export async function releaseUploads(
  services: ServerServices,
  transaction: Transaction,
  target: UploadTarget,
  urls: string[],
): Promise<void> {
  if (urls.length === 0) return;

  const { docs } = await transaction.get(
    getCollection(services, REPORTS)
      .where('targetType', '==', target.type)
      .where('targetId', '==', target.id),
  );
  const reports = parseRows(docs);
  // An unreadable report may show any of the photos.
  const hasUnreadableReport = reports.length < docs.length;
  const reportedIds = reports
    .flatMap((report) => listSnapshotPhotoUrls(report.snapshot))
    .map(parseUploadId);
  const retainedUntil = addDays(services.getNow(), REPORTED_PHOTO_RETENTION_DAYS);

  for (const uploadId of urls.map(parseUploadId).filter((id) => id !== null)) {
    if (hasUnreadableReport || reportedIds.includes(uploadId)) {
      transaction.update(getCollection(services, UPLOADS).doc(uploadId), { retainedUntil });
    } else {
      deleteUpload(services, transaction, uploadId);
    }
  }
}
