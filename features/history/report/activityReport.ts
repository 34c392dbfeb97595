import type { Confirmation } from '@/domain/events/confirmation';
import { buildActivities, type Activity } from '@/domain/history/activity';
import {
  sumActivities,
  sumByCategory,
  sumByMonth,
  type ActivityTotals,
  type CategoryTotals,
  type MonthTotals,
} from '@/domain/history/activityTotals';
import type { DateRange } from '@/domain/posts/activityDate';
import type { Category } from '@/domain/posts/categories';
import type { Post } from '@/domain/posts/post';
import { formatTotals, type Figure } from '../services/totalsLabels';

export interface ReportOptions {
  range: DateRange;
  /** Empty for all categories. */
  categories: Category[];
  hasPrivatePosts: boolean;
  hasPhotos: boolean;
  hasPoints: boolean;
}

export const DEFAULT_REPORT_OPTIONS: Omit<ReportOptions, 'range'> = {
  categories: [],
  hasPrivatePosts: false,
  hasPhotos: true,
  hasPoints: false,
};

/** What the screen, the PDF and the CSV show. */
export interface ActivityReport {
  options: ReportOptions;
  /** Oldest first. */
  activities: Activity[];
  totals: ActivityTotals;
  months: MonthTotals[];
  categories: CategoryTotals[];
}

/** `posts` and `confirmations` are those of `options.range`, newest first. */
export function buildActivityReport(
  posts: Post[],
  confirmations: Confirmation[],
  options: ReportOptions,
): ActivityReport {
  // Filtered before the merge, so that the confirmed time of an omitted post keeps its own row.
  const includedPosts = posts.filter(
    ({ status }) => status === 'visible' || (status === 'private' && options.hasPrivatePosts),
  );
  const activities = buildActivities(includedPosts, confirmations)
    .filter(
      ({ category }) => options.categories.length === 0 || options.categories.includes(category),
    )
    .reverse();
  return {
    options,
    activities,
    totals: sumActivities(activities),
    months: sumByMonth(activities, options.range),
    categories: sumByCategory(activities),
  };
}

export function formatReportTotals(
  { totals, options }: ActivityReport,
  formatMinutes?: (minutes: number) => string,
): Figure[] {
  const hasConfirmedTime = totals.confirmedMinutes > 0;
  return formatTotals(totals, { hasConfirmedTime, hasPoints: options.hasPoints }, formatMinutes);
}
