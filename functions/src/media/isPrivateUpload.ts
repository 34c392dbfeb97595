import { parseUploadId } from '@/domain/media/uploadUrl';
import { POSTS } from '@/domain/posts/post';
import { listSnapshotPhotoUrls, REPORTS } from '@/domain/safety/report';
import { fetchDocument, getCollection } from '../runtime/database';
import { parseOrReport } from '../runtime/parseOrReport';
import type { ServerServices } from '../runtime/services';
import type { Upload } from './uploads';

/** An upload is private until it is attached, and in a private post unless a report shows it. */
export async function isPrivateUpload(
  services: ServerServices,
  { id, target }: Upload,
): Promise<boolean> {
  if (target?.type !== 'post') return target === null;
  if ((await fetchDocument(services, POSTS, target.id))?.audience === 'public') return false;

  const { docs } = await getCollection(services, REPORTS)
    .where('targetType', '==', target.type)
    .where('targetId', '==', target.id)
    .get();
  return docs
    .flatMap((document) => parseOrReport(document) ?? [])
    .flatMap((report) => listSnapshotPhotoUrls(report.snapshot))
    .every((url) => parseUploadId(url) !== id);
}
