import {
  filterCountedPosts,
  sumActivities,
  sumByCategory,
  type ActivityTotals,
  type CategoryTotals,
} from '@/domain/history/activityTotals';
import { getPeriodRange, type Period } from '@/domain/history/period';
import { formatPlaceName } from '@/domain/places/place';
import type { Post } from '@/domain/posts/post';
import { i18n } from '@/shared/i18n/i18n';

export const REPORT_COLUMNS = [
  'date',
  'category',
  'description',
  'place',
  'minutes',
  'points',
] as const;

export interface ReportRow {
  date: string;
  category: string;
  description: string;
  place: string;
  minutes: number;
  points: number;
}

/** What the PDF and the CSV contain, in the current language. */
export interface ActivityReport {
  period: Period;
  /** The file name without its extension. */
  baseName: string;
  totals: ActivityTotals;
  categories: CategoryTotals[];
  /** Oldest first. */
  rows: ReportRow[];
}

/** `posts` are newest first, as History lists them. */
export function buildActivityReport(period: Period, posts: Post[]): ActivityReport {
  const { firstDate, lastDate } = getPeriodRange(period);
  return {
    period,
    baseName: `ichizen-report_${firstDate}_${lastDate}`,
    totals: sumActivities(posts),
    categories: sumByCategory(posts),
    rows: filterCountedPosts(posts).map(buildRow).reverse(),
  };
}

function buildRow(post: Post): ReportRow {
  return {
    date: post.activityDate,
    category: i18n.t(`categories.${post.category}.full`),
    description: post.text,
    place: post.place ? formatPlaceName(post.place, i18n.language) : '',
    minutes: post.minutes,
    points: post.pointsAwarded,
  };
}
