import {
  noop,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { PageCursor, ResultPage } from '@/shared/firebase/fetchPage';
import type { PagedItems } from './pagedItems';

/** A list whose pages are fetched once each. Repositories build these. */
export interface PagedQuery<Item, Cursor = PageCursor> {
  queryKey: QueryKey;
  fetchItems: (cursor: Cursor | null) => Promise<ResultPage<Item, Cursor>>;
}

/** What the cache holds under a PagedQuery's key. */
export type PagedData<Item, Cursor = PageCursor> = InfiniteData<ResultPage<Item, Cursor>>;

interface PagingOptions<Item, Cursor> {
  queryKey: QueryKey;
  queryFn: (context: { pageParam?: unknown }) => Promise<ResultPage<Item, Cursor>>;
  initialPageParam: Cursor | null;
  getNextPageParam: (page: ResultPage<Item, Cursor>) => Cursor | null;
}

/** Pages a list that every member can change. Loaded pages are never refetched automatically. */
export function usePagedQuery<Item, Cursor>(
  pagedQuery: PagedQuery<Item, Cursor>,
): PagedItems<Item> & { isRestarting: boolean } {
  const queryClient = useQueryClient();
  // Only a pull shows the spinner; a background refetch does not.
  const [isRefreshing, setIsRefreshing] = useState(false);
  const {
    data,
    error,
    hasNextPage,
    isFetching,
    isFetchingNextPage,
    isFetchNextPageError,
    fetchNextPage,
  } = useInfiniteQuery({
    ...buildPagingOptions(pagedQuery),
    refetchOnMount: false,
    refetchOnReconnect: lacksData,
    refetchOnWindowFocus: lacksData,
  });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);

  return {
    items,
    error: isFetching ? null : error,
    hasNextPage,
    isRefreshing,
    isRestarting: isFetching && !isFetchingNextPage,
    isLoadingNextPage: isFetchingNextPage,
    isNextPageError: isFetchNextPageError,
    refreshItems() {
      setIsRefreshing(true);
      void restartPagedQuery(queryClient, pagedQuery).then(() => setIsRefreshing(false));
    },
    loadNextPage() {
      if (hasNextPage && !isFetching && !isFetchNextPageError) void fetchNextPage();
    },
    retryRequest: () =>
      void (isFetchNextPageError ? fetchNextPage() : restartPagedQuery(queryClient, pagedQuery)),
  };
}

/** Replaces the loaded pages with a new first page. A failure keeps them, and is the query's error. */
export async function restartPagedQuery<Item, Cursor>(
  queryClient: QueryClient,
  pagedQuery: PagedQuery<Item, Cursor>,
): Promise<void> {
  void queryClient.cancelQueries({ queryKey: pagedQuery.queryKey, exact: true });
  await queryClient
    .infiniteQuery({ ...buildPagingOptions(pagedQuery), pages: 1, staleTime: 0 })
    .catch(noop);
}

function buildPagingOptions<Item, Cursor>({
  queryKey,
  fetchItems,
}: PagedQuery<Item, Cursor>): PagingOptions<Item, Cursor> {
  return {
    queryKey,
    // TanStack Query cannot infer a generic `pageParam`.
    queryFn: ({ pageParam }) => fetchItems(pageParam as Cursor | null),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}

function lacksData({ state }: { state: { data: unknown } }): boolean {
  return state.data === undefined;
}
