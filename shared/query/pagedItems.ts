import { useEffect } from 'react';
import type { LivePages } from '@/shared/firebase/watchPages';
import { useIsOnline } from '@/shared/network/connectivity';
import type { LiveQuery } from './liveQuery';
import { useLiveQuery, type LiveResult } from './useLiveQuery';

/** What a list renders, whether its pages are fetched or live. */
export interface PagedItems<Item> {
  /** `undefined` until the first page arrives. */
  items: Item[] | undefined;
  error: unknown;
  hasNextPage: boolean;
  isRefreshing: boolean;
  isLoadingNextPage: boolean;
  /** `error` concerns the next page, not the loaded ones. */
  isNextPageError: boolean;
  refreshItems: () => void;
  loadNextPage: () => void;
  /** Repeats the request that caused `error`. */
  retryRequest: () => void;
}

/** Presents a complete list as PagedItems. A pull has nothing to fetch unless loading failed. */
export function buildSinglePage<Item>({
  data,
  error,
  retry,
}: LiveResult<Item[]>): PagedItems<Item> {
  return {
    items: data,
    error,
    hasNextPage: false,
    isRefreshing: false,
    isLoadingNextPage: false,
    isNextPageError: false,
    refreshItems() {
      if (!data || error) retry();
    },
    loadNextPage: () => undefined,
    retryRequest: retry,
  };
}

/** Pages a list that only its own member or post can change, so that listening to it stays cheap. */
export function useLivePages<Item>(liveQuery: LiveQuery<LivePages<Item>>): PagedItems<Item> {
  const { data: pages, error, retry } = useLiveQuery(liveQuery);
  const isOnline = useIsOnline();
  return {
    ...buildSinglePage({ data: pages?.items, error, retry }),
    ...pages,
    isLoadingNextPage: isOnline && !error && pages?.isLoadingNextPage === true,
  };
}

/** Returns `source` with `visibleItems`, a subsequence of its items, and pages past the others. */
export function useVisibleItems<Item extends { id: string }>(
  source: PagedItems<{ id: string }>,
  visibleItems: Item[],
): PagedItems<Item> {
  const { items, error, hasNextPage, loadNextPage } = source;

  // A filtered page adds no row, so the list would not report its end again.
  const needsNextPage = hasNextPage && !error && items?.at(-1)?.id !== visibleItems.at(-1)?.id;
  useEffect(() => {
    if (needsNextPage) loadNextPage();
  }, [needsNextPage, loadNextPage, items]);

  const isLoading = !items || (visibleItems.length === 0 && hasNextPage);
  return { ...source, items: isLoading ? undefined : visibleItems };
}
