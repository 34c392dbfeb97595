import { defineTrigger } from '../runtime/trigger';
import { EVENT_JOBS } from './eventJobs';
import { runEventJob } from './runEventJob';

export const onEventJobWritten = defineTrigger({
  name: 'onEventJobWritten',
  collection: EVENT_JOBS,
  options: { timeoutSeconds: 540 },
  handle: async (services, { before, after }) => {
    if (!before && after) await runEventJob(services, after.id);
  },
});
