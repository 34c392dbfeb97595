import type { Query } from 'firebase-admin/firestore';
import { processInBatches } from '../runtime/processInBatches';
import type { ServerServices } from '../runtime/services';
import { deleteUpload, type Upload } from './uploads';

// Deleted documents count toward a commit's limit of 10 MiB, and one upload's files can reach 2 MB.
const BATCH_SIZE = 4;

/** Each batch is a transaction, so an upload that stops matching at the same moment stays. */
export function deleteMatchingUploads(
  services: ServerServices,
  query: Query<Upload>,
): Promise<void> {
  return processInBatches(
    services,
    query,
    (transaction, uploads) => {
      for (const { id } of uploads) deleteUpload(services, transaction, id);
    },
    BATCH_SIZE,
  );
}
