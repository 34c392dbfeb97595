import type { Observer } from './firestoreReads';
import { watchWithTimeout } from './watchWithTimeout';

const RETRY_DELAY_MS = 10_000;

/** An error ends a Firestore listener. This reports the error, and subscribes again after a delay. */
export function watchWithRetry<Value>(
  subscribe: (observer: Observer<Value>) => () => void,
  { onValue, onError }: Observer<Value>,
): () => void {
  let isActive = true;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe = startListener();

  function startListener(): () => void {
    return watchWithTimeout(subscribe, { onValue, onError: scheduleRetry }, onError);
  }

  function scheduleRetry(error: Error): void {
    if (!isActive) return;
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => {
      unsubscribe();
      unsubscribe = startListener();
    }, RETRY_DELAY_MS);
    onError(error);
  }

  return () => {
    isActive = false;
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
