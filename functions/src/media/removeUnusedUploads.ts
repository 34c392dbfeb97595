import { subDays } from 'date-fns/subDays';
import { buildUploadUrl } from '@/domain/media/uploadUrl';
import { getCollection, runTransaction } from '../runtime/database';
import { defineSchedule } from '../runtime/schedule';
import { deleteUploads, UPLOADS } from './uploads';

const RETENTION_DAYS = 30;
const BATCH_SIZE = 20;

export const removeUnusedUploads = defineSchedule({
  name: 'removeUnusedUploads',
  schedule: 'every day 03:30',
  options: { timeoutSeconds: 540 },
  run: async (services) => {
    const expiredUploads = getCollection(services, UPLOADS)
      .where('target', '==', null)
      .where('createdAt', '<', subDays(services.getNow(), RETENTION_DAYS))
      .limit(BATCH_SIZE);

    let deletedCount;
    do {
      // The transaction keeps an upload that a post attaches at the same moment.
      deletedCount = await runTransaction(services, async (transaction) => {
        const { docs } = await transaction.get(expiredUploads);
        const urls = docs.map(({ id }) => buildUploadUrl(id));
        deleteUploads(services, transaction, urls);
        return urls.length;
      });
    } while (deletedCount === BATCH_SIZE);
  },
});
