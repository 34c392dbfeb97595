import { useMemo } from 'react';
import { isDateInRange } from '@/domain/posts/activityDate';
import { useOwnStatistics } from '@/features/users/hooks/useOwnStatistics';
import { useAccount } from '@/shared/account/account';
import type { Progress } from '../export/mapWithProgress';
import { useAllPages } from '../export/useAllPages';
import { buildRangeConfirmationsQuery, buildRangePostsQuery } from '../services/historyRepository';
import { buildActivityReport, type ActivityReport, type ReportOptions } from './activityReport';

interface ActivityReportResult {
  /** `undefined` until every row of the range has loaded. */
  report: ActivityReport | undefined;
  hiddenPostCount: number;
  progress: Progress;
  error: unknown;
  retry: () => void;
}

/** Only a change of `options.range` reads from the server. */
export function useActivityReport(options: ReportOptions): ActivityReportResult {
  const account = useAccount();
  const posts = useAllPages(buildRangePostsQuery(account, options.range));
  const confirmations = useAllPages(buildRangeConfirmationsQuery(account, options.range));
  const expectedCount = Object.entries(useOwnStatistics().data?.postCountByDay ?? {})
    .filter(([date]) => isDateInRange(date, options.range))
    .reduce((sum, [, postCount]) => sum + postCount, 0);
  const report = useMemo(
    () =>
      posts.items &&
      confirmations.items &&
      buildActivityReport(posts.items, confirmations.items, options),
    [posts.items, confirmations.items, options],
  );

  return {
    report,
    hiddenPostCount: posts.items?.filter(({ status }) => status === 'hidden').length ?? 0,
    // The statistics omit hidden posts, which load too.
    progress: {
      doneCount: posts.loadedCount,
      totalCount: Math.max(expectedCount, posts.loadedCount),
    },
    error: posts.error ?? confirmations.error,
    retry() {
      if (posts.error) posts.retry();
      if (confirmations.error) confirmations.retry();
    },
  };
}
