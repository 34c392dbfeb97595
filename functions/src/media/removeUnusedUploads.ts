import { subDays } from 'date-fns/subDays';
import { getCollection } from '../runtime/database';
import { defineSchedule } from '../runtime/schedule';
import { deleteMatchingUploads } from './deleteMatchingUploads';
import { UPLOADS } from './uploads';

const UNATTACHED_RETENTION_DAYS = 30;

export const removeUnusedUploads = defineSchedule({
  name: 'removeUnusedUploads',
  schedule: 'every day 03:30',
  options: { timeoutSeconds: 540 },
  run: async (services) => {
    const now = services.getNow();
    const uploads = getCollection(services, UPLOADS);
    const unattachedUploads = uploads
      .where('target', '==', null)
      .where('createdAt', '<', subDays(now, UNATTACHED_RETENTION_DAYS));
    await deleteMatchingUploads(services, unattachedUploads);
    await deleteMatchingUploads(services, uploads.where('retainedUntil', '<', now));
  },
});
