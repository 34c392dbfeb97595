import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 60_000;

export function createQueryClient(): QueryClient {
  // With `always`, an offline request fails with a message instead of pausing.
  const networkMode = 'always';
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode, refetchOnReconnect: true, retry: false, staleTime: STALE_TIME_MS },
      mutations: { networkMode },
    },
  });
}
