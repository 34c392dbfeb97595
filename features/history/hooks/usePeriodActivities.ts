import { useMemo } from 'react';
import { buildActivities, type Activity } from '@/domain/history/activity';
import type { Period } from '@/domain/history/period';
import { useAccount } from '@/shared/account/account';
import { buildSinglePage, type PagedItems } from '@/shared/query/pagedItems';
import { useLiveQuery } from '@/shared/query/useLiveQuery';
import {
  buildPeriodConfirmationsQuery,
  buildPeriodPostsQuery,
} from '../services/historyRepository';

/** Returns the user's posts and confirmed time in `period` for RowList, complete and live. */
export function usePeriodActivities(
  period: Period,
  options?: { isEnabled: boolean },
): PagedItems<Activity> {
  const account = useAccount();
  const posts = useLiveQuery(buildPeriodPostsQuery(account, period), options);
  const confirmations = useLiveQuery(buildPeriodConfirmationsQuery(account, period), options);
  const data = useMemo(
    () => posts.data && confirmations.data && buildActivities(posts.data, confirmations.data),
    [posts.data, confirmations.data],
  );

  return buildSinglePage({
    data,
    error: posts.error ?? confirmations.error,
    retry() {
      posts.retry();
      confirmations.retry();
    },
  });
}
