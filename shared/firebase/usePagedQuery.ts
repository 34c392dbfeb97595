import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { PageCursor, ResultPage } from './fetchPage';

/** What RowList renders. */
export interface PagedItems<Item> {
  /** `undefined` until the first page arrives. */
  items: Item[] | undefined;
  error: unknown;
  isRefreshing: boolean;
  isLoadingNextPage: boolean;
  refreshItems: () => void;
  loadNextPage: () => void;
  /** Repeats the request that caused `error`. */
  retryRequest: () => void;
}

export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchItems: (cursor: PageCursor) => Promise<ResultPage<Item>>,
): PagedItems<Item> {
  // Only a pull shows the spinner; a background refetch does not.
  const [isRefreshing, setIsRefreshing] = useState(false);
  const result = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }: { pageParam: PageCursor }) => fetchItems(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  });
  const items = useMemo(() => result.data?.pages.flatMap((page) => page.items), [result.data]);

  return {
    items,
    error: result.error,
    isRefreshing,
    isLoadingNextPage: result.isFetchingNextPage,
    refreshItems() {
      setIsRefreshing(true);
      void result.refetch().then(() => setIsRefreshing(false));
    },
    loadNextPage() {
      if (result.hasNextPage && !result.isFetching) void result.fetchNextPage();
    },
    retryRequest: () =>
      void (result.isFetchNextPageError ? result.fetchNextPage() : result.refetch()),
  };
}
