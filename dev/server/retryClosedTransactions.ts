import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';

/**
 * A read in a transaction that lost its lock fails. The SDK recognises Firestore's message for this
 * and retries, but the emulator words it differently. This reports it as ABORTED, which is retried.
 */
export function retryClosedTransactions(firestore: Firestore): Firestore {
  const runTransaction = firestore.runTransaction.bind(firestore);
  firestore.runTransaction = (update, options) =>
    runTransaction((transaction) => update(transaction).catch(rethrowAsAborted), options);
  return firestore;
}

function rethrowAsAborted(error: Error): never {
  const isClosed = error.message.includes('Transaction is invalid or closed');
  throw isClosed ? Object.assign(error, { code: GrpcStatus.ABORTED }) : error;
}
