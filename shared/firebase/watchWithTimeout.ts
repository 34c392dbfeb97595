import { onlineManager } from '@tanstack/react-query';
import { ApiError } from '@/domain/api/errors';
import type { Observer } from './firestoreReads';

const LISTENER_TIMEOUT_MS = 20_000;

/**
 * A listener on a dead connection reports neither a value nor an error. This calls `onTimeout`
 * after LISTENER_TIMEOUT_MS unless the device is offline, and keeps listening.
 */
export function watchWithTimeout<Value>(
  subscribe: (observer: Observer<Value>) => () => void,
  { onValue, onError }: Observer<Value>,
  onTimeout: (error: ApiError) => void,
): () => void {
  const timer = setInterval(() => {
    if (!onlineManager.isOnline()) return;
    clearInterval(timer);
    onTimeout(new ApiError('unreachable', `no snapshot within ${LISTENER_TIMEOUT_MS} ms`));
  }, LISTENER_TIMEOUT_MS);

  const unsubscribe = subscribe({
    onValue(value) {
      clearInterval(timer);
      onValue(value);
    },
    onError(error) {
      clearInterval(timer);
      onError(error);
    },
  });

  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
