import { subDays } from 'date-fns/subDays';
import { getCollection } from '../runtime/database';
import { defineSchedule } from '../runtime/schedule';
import { deleteMatchingUploads } from './deleteMatchingUploads';
import { UPLOADS } from './uploads';

const RETENTION_DAYS = 30;

export const removeUnusedUploads = defineSchedule({
  name: 'removeUnusedUploads',
  schedule: 'every day 03:30',
  options: { timeoutSeconds: 540 },
  run: (services) => {
    const expiredUploads = getCollection(services, UPLOADS)
      .where('target', '==', null)
      .where('createdAt', '<', subDays(services.getNow(), RETENTION_DAYS));
    return deleteMatchingUploads(services, expiredUploads);
  },
});
