import type { Query, QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { repeatTransaction } from './database';
import type { ServerServices } from './services';

const DEFAULT_BATCH_SIZE = 100;

/**
 * Runs `processBatch` in one transaction per batch until `query` matches nothing. It must make each
 * document stop matching, which is also what lets an interrupted run resume without a cursor.
 */
export function processInBatches<Document>(
  services: ServerServices,
  query: Query<Document>,
  processBatch: (
    transaction: Transaction,
    documents: QueryDocumentSnapshot<Document>[],
  ) => Promise<void> | void,
  batchSize: number = DEFAULT_BATCH_SIZE,
): Promise<void> {
  return repeatTransaction(services, async (transaction) => {
    const { docs } = await transaction.get(query.limit(batchSize));
    await processBatch(transaction, docs);
    return { isDone: docs.length < batchSize };
  });
}
