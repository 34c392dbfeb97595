import { useEffect } from 'react';
import { useAccount } from '@/shared/account/account';
import { DEFAULT_PAGE_SIZE } from '@/shared/firebase/fetchPage';
import { useLivePages, type PagedItems } from '@/shared/query/pagedItems';
import { buildPointEntries, type PointEntry } from './pointEntries';
import { buildPointHistoryQuery } from './pointHistoryRepository';

export function usePointEntries(): PagedItems<PointEntry> {
  const rows = useLivePages(buildPointHistoryQuery(useAccount()));
  const { items = [], error, hasNextPage, loadNextPage } = rows;
  const entries = buildPointEntries(items);
  // A page that merges into earlier entries adds no row, so the list would not report its end again.
  const isLastPageMerged =
    buildPointEntries(items.slice(0, -DEFAULT_PAGE_SIZE)).length === entries.length;
  const needsNextPage = hasNextPage && !error && isLastPageMerged;

  useEffect(() => {
    if (needsNextPage) loadNextPage();
  }, [needsNextPage, loadNextPage, items.length]);

  return { ...rows, items: rows.items && entries };
}
