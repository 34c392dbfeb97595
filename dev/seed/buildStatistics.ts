import { isPromptPost } from '@/domain/posts/activityDate';
import type { Post } from '@/domain/posts/post';
import { getWeekStart } from '@/domain/time/calendar';
import { getWindowStart, statisticsSchema, type Statistics } from '@/domain/users/statistics';

/** Computes directly what the server builds up by increments. `posts` are all visible. */
export function buildStatistics(posts: Post[], now: Date): Statistics {
  const statistics = statisticsSchema.parse({});
  const { postCountByCategory, postCountByWeek, days } = statistics;

  for (const post of posts) {
    const weekStart = getWeekStart(post.activityDate);
    statistics.postCount += 1;
    statistics.minutes += post.minutes;
    statistics.likeCount += post.likeCount;
    postCountByCategory[post.category] = (postCountByCategory[post.category] ?? 0) + 1;
    postCountByWeek[weekStart] = (postCountByWeek[weekStart] ?? 0) + 1;
    if (post.activityDate < getWindowStart(now)) continue;

    const day = (days[post.activityDate] ??= {
      postCount: 0,
      promptPostCount: 0,
      minutes: 0,
      likeCount: 0,
    });
    day.postCount += 1;
    day.promptPostCount += Number(isPromptPost(post));
    day.minutes += post.minutes;
    day.likeCount += post.likeCount;
  }
  return statistics;
}
