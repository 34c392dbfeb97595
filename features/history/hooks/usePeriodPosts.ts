import { useCallback } from 'react';
import type { Period } from '@/domain/history/period';
import type { Post } from '@/domain/posts/post';
import { useAccount } from '@/shared/account/account';
import type { PagedItems } from '@/shared/firebase/usePagedQuery';
import { useSubscription, type Subscribe } from '@/shared/firebase/useSubscription';
import { watchPeriodPosts } from '../services/historyRepository';

/** Returns the user's posts in a period for RowList. They are complete and live. */
export function usePeriodPosts({ kind, year, month }: Period): PagedItems<Post> {
  const account = useAccount();
  const subscribe = useCallback<Subscribe<Post[]>>(
    (observer) => watchPeriodPosts(account, { kind, year, month }, observer),
    [account, kind, year, month],
  );
  const { value: items, error, retry } = useSubscription(subscribe);

  return {
    items,
    error,
    isRefreshing: false,
    isLoadingNextPage: false,
    refreshItems() {
      if (!items) retry();
    },
    loadNextPage: () => undefined,
    retryRequest: retry,
  };
}
