import { buildPostActivity, filterCountedActivities } from '../history/activity';
import { sumActivities, sumByCategory, type CategoryTotals } from '../history/activityTotals';
import type { Post } from '../posts/post';

export interface Recap {
  dayCount: number;
  minutes: number;
  likeCount: number;
  /** Most minutes first. */
  categories: CategoryTotals[];
}

/** Sums one month's `posts`. A private post counts, but not the likes that it hides. */
export function buildRecap(posts: Post[]): Recap {
  const visiblePosts = posts.filter(({ status }) => status === 'visible');
  const activities = filterCountedActivities(posts.map(buildPostActivity));
  return {
    dayCount: new Set(activities.map(({ activityDate }) => activityDate)).size,
    minutes: sumActivities(activities).minutes,
    likeCount: visiblePosts.reduce((sum, post) => sum + post.likeCount, 0),
    categories: sumByCategory(activities),
  };
}
