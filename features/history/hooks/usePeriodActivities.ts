import { useMemo } from 'react';
import { listActiveDates } from '@/domain/habits/activeDays';
import { buildActivities, type Activity } from '@/domain/history/activity';
import { getPeriodRange, type Period } from '@/domain/history/period';
import { isDateInRange } from '@/domain/posts/activityDate';
import { useOwnStatistics } from '@/features/users/hooks/useOwnStatistics';
import { useAccount } from '@/shared/account/account';
import { useIsOnline } from '@/shared/network/connectivity';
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

  // A period that was saved before its first post must not look empty.
  const { data: statistics } = useOwnStatistics();
  const isOnline = useIsOnline();
  const isOutdated =
    !isOnline &&
    data?.length === 0 &&
    statistics !== undefined &&
    listActiveDates(statistics).some((date) => isDateInRange(date, getPeriodRange(period)));

  return buildSinglePage({
    data: isOutdated ? undefined : data,
    error: posts.error ?? confirmations.error,
    retry() {
      posts.retry();
      confirmations.retry();
    },
  });
}
