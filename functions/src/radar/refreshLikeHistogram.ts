import { defineSchedule } from '../runtime/schedule';
import { rebuildLikeHistogram } from './rebuildLikeHistogram';

/** Runs just after the 90-day window has moved. */
export const refreshLikeHistogram = defineSchedule({
  name: 'refreshLikeHistogram',
  schedule: 'every day 00:05',
  options: { memory: '512MiB', timeoutSeconds: 1_800 },
  run: async (services) => {
    await rebuildLikeHistogram(services);
  },
});
