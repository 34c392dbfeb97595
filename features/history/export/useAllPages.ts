import { useEffect, useId } from 'react';
import type { PageCursor } from '@/shared/firebase/fetchPage';
import { usePagedQuery, type PagedQuery } from '@/shared/query/usePagedQuery';

interface AllPages<Item> {
  /** `undefined` until the last page has arrived. */
  items: Item[] | undefined;
  loadedCount: number;
  error: unknown;
  /** Continues with the page that failed. */
  retry: () => void;
}

/** Fetches each page of `pagedQuery` once per mount, so that a report is complete and current. */
export function useAllPages<Item>(pagedQuery: PagedQuery<Item>): AllPages<Item> {
  const { items, error, hasNextPage, loadNextPage, retryRequest } = usePagedQuery<Item, PageCursor>(
    {
      ...pagedQuery,
      queryKey: [...pagedQuery.queryKey, useId()],
    },
  );

  useEffect(loadNextPage);

  return {
    items: hasNextPage ? undefined : items,
    loadedCount: items?.length ?? 0,
    error,
    retry: retryRequest,
  };
}
