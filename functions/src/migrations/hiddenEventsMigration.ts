import { USERS } from '@/domain/users/user';
import { addVisibilityJob } from '../events/eventJobs';
import { getCollection } from '../runtime/database';
import { parseOrReport } from '../runtime/parseOrReport';
import type { Migration } from './migration';

/** Removes the text of each hidden event from its confirmations, marks and notifications. */
export const HIDDEN_EVENTS_MIGRATION: Migration = {
  id: 'hidden-events',
  collectionId: 'events',
  async migrateBatch(services, transaction, events) {
    for (const event of events.filter((document) => document.get('status') === 'hidden')) {
      const hostReference = getCollection(services, USERS).doc(String(event.get('hostId')));
      const host = parseOrReport(await hostReference.get());
      if (host) addVisibilityJob(services, transaction, event.id, host);
    }
  },
};
