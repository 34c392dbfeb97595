import { filterCountedActivities, type Activity } from '../history/activity';
import { sumActivities, sumByCategory, type CategoryTotals } from '../history/activityTotals';

export interface Recap {
  dayCount: number;
  minutes: number;
  likeCount: number;
  /** Most minutes first. */
  categories: CategoryTotals[];
}

/** Sums one month. Its days are those with a post, as in the challenge. Private likes are omitted. */
export function buildRecap(activities: Activity[]): Recap {
  const posts = filterCountedActivities(activities).flatMap(({ post }) => post ?? []);
  const visiblePosts = posts.filter(({ status }) => status === 'visible');
  return {
    dayCount: new Set(posts.map(({ activityDate }) => activityDate)).size,
    minutes: sumActivities(activities).minutes,
    likeCount: visiblePosts.reduce((sum, post) => sum + post.likeCount, 0),
    categories: sumByCategory(activities),
  };
}
