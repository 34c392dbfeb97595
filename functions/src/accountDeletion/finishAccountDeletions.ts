import { subMinutes } from 'date-fns/subMinutes';
import * as logger from 'firebase-functions/logger';
import { getCollection } from '../runtime/database';
import { HASH_KEY_SECRET } from '../runtime/keyedHash';
import { defineSchedule } from '../runtime/schedule';
import { DELETION_JOBS } from './deletionJobs';
import { removeAccountData } from './removeAccountData';

// Longer than any function's timeout, so that no request from before the deletion is still running.
const MIN_JOB_AGE_MINUTES = 15;

/** Runs each job a last time: this resumes an interrupted one, and removes late writes. */
export const finishAccountDeletions = defineSchedule({
  name: 'finishAccountDeletions',
  schedule: 'every 60 minutes',
  options: { secrets: [HASH_KEY_SECRET], timeoutSeconds: 540 },
  run: async (services) => {
    const jobs = await getCollection(services, DELETION_JOBS)
      .where('requestedAt', '<', subMinutes(services.getNow(), MIN_JOB_AGE_MINUTES))
      .get();
    for (const job of jobs.docs) {
      try {
        await removeAccountData(services, job.data());
        await job.ref.delete();
      } catch (error) {
        // The job stays for the next run, and must not block the jobs after it.
        logger.error(`deletion job (${job.id}) failed`, error);
      }
    }
  },
});
