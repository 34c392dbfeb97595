import { filterCountedActivities, type Activity } from '../history/activity';
import { sumActivities, sumByCategory, type CategoryTotals } from '../history/activityTotals';

export interface Recap {
  dayCount: number;
  minutes: number;
  likeCount: number;
  /** Most minutes first. */
  categories: CategoryTotals[];
}

/** Sums one month, with its confirmed time and without the likes of private posts. */
export function buildRecap(activities: Activity[]): Recap {
  const countedActivities = filterCountedActivities(activities);
  const posts = countedActivities.flatMap(({ post }) => post ?? []);
  const visiblePosts = posts.filter(({ status }) => status === 'visible');
  return {
    dayCount: new Set(countedActivities.map(({ activityDate }) => activityDate)).size,
    minutes: sumActivities(activities).minutes,
    likeCount: visiblePosts.reduce((sum, post) => sum + post.likeCount, 0),
    categories: sumByCategory(activities),
  };
}
