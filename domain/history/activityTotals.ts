import { CATEGORIES, type Category } from '../posts/categories';
import type { Post } from '../posts/post';
import { getActivityPoints } from '../posts/reconciliation';
import { isCountedForOwner } from '../users/ownStatistics';

export interface ActivityTotals {
  postCount: number;
  minutes: number;
  /** Activity points, without likes. */
  points: number;
}

export interface CategoryTotals extends ActivityTotals {
  category: Category;
  /** `minutes` relative to the largest category's, from 0 to 1. */
  barFraction: number;
}

/** Totals, calendars and reports count visible and private posts, as a user's own statistics do. */
export function filterCountedPosts(posts: Post[]): Post[] {
  return posts.filter(isCountedForOwner);
}

export function sumActivities(posts: Post[]): ActivityTotals {
  const countedPosts = filterCountedPosts(posts);
  return {
    postCount: countedPosts.length,
    minutes: countedPosts.reduce((sum, post) => sum + post.minutes, 0),
    points: countedPosts.reduce((sum, post) => sum + getActivityPoints(post), 0),
  };
}

/** Returns the categories that have a counted post, most minutes first. */
export function sumByCategory(posts: Post[]): CategoryTotals[] {
  const rows = CATEGORIES.map((category) => ({
    category,
    ...sumActivities(posts.filter((post) => post.category === category)),
  }));
  const maxMinutes = Math.max(...rows.map((row) => row.minutes));
  return rows
    .filter((row) => row.postCount > 0)
    .map((row) => ({ ...row, barFraction: row.minutes / maxMinutes }))
    .sort((first, second) => second.minutes - first.minutes);
}
