import type { QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import type { ServerServices } from '../runtime/services';

/** One pass over the documents of a collection. */
export interface Migration {
  /** The id of the progress document. It never changes after a release. */
  id: string;
  /** The last segment of the collection's path: `scores` covers every leaderboard. */
  collectionId: string;
  /** Documents per transaction. */
  batchSize?: number;
  /**
   * Receives each document once, unparsed. The deployed functions write during a run, so it must
   * leave a document that already has the new format unchanged.
   */
  migrateBatch: (
    services: ServerServices,
    transaction: Transaction,
    documents: QueryDocumentSnapshot[],
  ) => Promise<void> | void;
}
