import { hashKey, skipToken, useIsRestoring, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '@/shared/account/account';
import { restartListener, retainListener, type LiveQuery } from './liveQuery';

export interface LiveResult<Data> {
  /** The latest known value; `undefined` without one. */
  data: Data | undefined;
  error: Error | null;
  retry: () => void;
}

/** Returns the cached data of `liveQuery`, and keeps it current while `isEnabled`. */
export function useLiveQuery<Data>(
  liveQuery: LiveQuery<Data>,
  { isEnabled = true }: { isEnabled?: boolean } = {},
): LiveResult<Data> {
  const account = useAccount();
  const { queryKey, queryFn } = liveQuery;
  const { data, error } = useQuery({ queryKey, queryFn: queryFn ?? skipToken, enabled: false });
  useListeners(isEnabled ? [liveQuery] : []);
  return { data, error, retry: () => restartListener(account, liveQuery) };
}

/** Keeps the cached data of `liveQueries` current, without rendering on its changes. */
export function useListeners<Data>(liveQueries: LiveQuery<Data>[]): void {
  const account = useAccount();
  const isRestoring = useIsRestoring();
  const keysHash = hashKey(liveQueries.map(({ queryKey }) => queryKey));

  useEffect(() => {
    if (isRestoring) return undefined;
    const releaseFunctions = liveQueries.map((liveQuery) => retainListener(account, liveQuery));
    return () => releaseFunctions.forEach((release) => release());
    // eslint-disable-next-line react-hooks/exhaustive-deps -- The keys determine `liveQueries`.
  }, [account, keysHash, isRestoring]);
}
