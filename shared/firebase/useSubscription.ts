import { useEffect, useState } from 'react';
import type { Observer } from './firestoreReads';
import { watchWithRetry } from './watchWithRetry';

export type Subscribe<Value> = (observer: Observer<Value>) => () => void;

interface SubscriptionResult<Value> {
  /** `undefined` until the first value arrives. */
  value?: Value;
  error?: Error;
}

export interface Subscription<Value> extends SubscriptionResult<Value> {
  retry: () => void;
}

/** Subscribes to a listener while mounted. `subscribe` must be memoised: a new one starts again. */
export function useSubscription<Value>(subscribe: Subscribe<Value>): Subscription<Value> {
  const [attempt, setAttempt] = useState(0);
  const [latest, setLatest] = useState<SubscriptionResult<Value> & { source: Subscribe<Value> }>();

  useEffect(
    () =>
      watchWithRetry(subscribe, {
        onValue: (value) => setLatest({ source: subscribe, value }),
        onError: (error) => setLatest({ source: subscribe, error }),
      }),
    [subscribe, attempt],
  );

  function retry(): void {
    setLatest(undefined);
    setAttempt(attempt + 1);
  }

  return latest?.source === subscribe
    ? { value: latest.value, error: latest.error, retry }
    : { retry };
}
