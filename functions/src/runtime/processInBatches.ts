import type { Query, QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { runTransaction } from './database';
import type { ServerServices } from './services';

const DEFAULT_BATCH_SIZE = 100;

/**
 * Runs `processBatch` in one transaction per batch until `query` matches nothing. It must make each
 * document stop matching, which is also what lets an interrupted run resume without a cursor.
 */
export async function processInBatches<Document>(
  services: ServerServices,
  query: Query<Document>,
  processBatch: (
    transaction: Transaction,
    documents: QueryDocumentSnapshot<Document>[],
  ) => Promise<void> | void,
  batchSize: number = DEFAULT_BATCH_SIZE,
): Promise<void> {
  let documentCount: number;
  do {
    documentCount = await runTransaction(services, async (transaction) => {
      const { docs } = await transaction.get(query.limit(batchSize));
      await processBatch(transaction, docs);
      return docs.length;
    });
  } while (documentCount === batchSize);
}
