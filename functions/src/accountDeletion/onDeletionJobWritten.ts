import { HASH_KEY_SECRET } from '../runtime/keyedHash';
import { defineTrigger } from '../runtime/trigger';
import { DELETION_JOBS } from './deletionJobs';
import { removeAccountData } from './removeAccountData';

export const onDeletionJobWritten = defineTrigger({
  name: 'onDeletionJobWritten',
  collection: DELETION_JOBS,
  options: { secrets: [HASH_KEY_SECRET], timeoutSeconds: 540 },
  handle: async (services, { after }) => {
    if (after) await removeAccountData(services, after);
  },
});
