import type { Query } from 'firebase-admin/firestore';
import { buildUploadUrl } from '@/domain/media/uploadUrl';
import { processInBatches } from '../runtime/processInBatches';
import type { ServerServices } from '../runtime/services';
import { deleteUploads, type Upload } from './uploads';

const BATCH_SIZE = 20;

/** Each batch is a transaction, so an upload that stops matching at the same moment stays. */
export function deleteMatchingUploads(
  services: ServerServices,
  query: Query<Upload>,
): Promise<void> {
  return processInBatches(
    services,
    query,
    (transaction, uploads) => {
      const urls = uploads.map(({ id }) => buildUploadUrl(id));
      deleteUploads(services, transaction, urls);
    },
    BATCH_SIZE,
  );
}
