import {
  filterCountedPosts,
  sumActivities,
  sumByCategory,
  type CategoryTotals,
} from '../history/activityTotals';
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
  return {
    dayCount: new Set(filterCountedPosts(posts).map((post) => post.activityDate)).size,
    minutes: sumActivities(posts).minutes,
    likeCount: visiblePosts.reduce((sum, post) => sum + post.likeCount, 0),
    categories: sumByCategory(posts),
  };
}
