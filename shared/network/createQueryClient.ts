import { QueryClient } from '@tanstack/react-query';

/** The first element of the keys of every EntityCache. */
export const ENTITY_KEY = 'entity';

const STALE_TIME_MS = 60_000;
const ENTITY_STALE_TIME_MS = 5 * 60_000;

export function createQueryClient(): QueryClient {
  // With `always`, an offline request fails with a message instead of pausing.
  const networkMode = 'always';
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode, refetchOnReconnect: true, retry: false, staleTime: STALE_TIME_MS },
      mutations: { networkMode },
    },
  });

  queryClient.setQueryDefaults([ENTITY_KEY], {
    // A row that scrolls back into view offline cannot be fetched again.
    gcTime: Infinity,
    staleTime: ({ state }) => (state.data === null ? 0 : ENTITY_STALE_TIME_MS),
    refetchOnMount: hasFailed,
    refetchOnReconnect: hasFailed,
    refetchOnWindowFocus: hasFailed,
    // The default treats equal Dates as different, so each snapshot would re-render its row.
    structuralSharing: (previous, next) =>
      JSON.stringify(previous) === JSON.stringify(next) ? previous : next,
  });
  return queryClient;
}

function hasFailed({ state }: { state: { status: string } }): boolean {
  return state.status === 'error';
}
