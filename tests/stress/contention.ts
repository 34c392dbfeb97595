import { GrpcStatus } from 'firebase-admin/firestore';
import { hasGrpcStatus } from '@/functions/src/runtime/database';

const MAX_ATTEMPT_COUNT = 5;

/** The emulator reports some aborted transactions with a message that the SDK does not retry. */
function isContentionError(error) {
  return (
    hasGrpcStatus(error, GrpcStatus.ABORTED) ||
    error.message.includes('Transaction is invalid or closed')
  );
}

/** Repeats `runHandler` after a lock conflict, as the app and Cloud Functions' retry policy do. */
export async function retryOnContention(runHandler, onRetry) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await runHandler();
    } catch (error) {
      if (!isContentionError(error) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      onRetry();
    }
  }
}
