import { buildPlaceFields } from '../places/place';
import { calculateActivityPoints } from '../points/activityPoints';
import { getJstMonth } from '../time/calendar';
import type { Post } from './post';
import type { PostContent } from './postInput';

/** Returns the points that changing `post` to `minutes` adds or removes. A capped post stays at 0. */
export function calculateEditDifference(
  post: Pick<Post, 'pointsAwarded'>,
  minutes: number,
): number {
  return post.pointsAwarded === 0 ? 0 : calculateActivityPoints(minutes) - post.pointsAwarded;
}

function pickContent(source: PostContent): PostContent {
  const { category, text, photoUrls, minutes, place, activityDate, audience } = source;
  return { category, text, photoUrls, minutes, place, activityDate, audience };
}

export function hasSameContent(post: Post, content: PostContent): boolean {
  return JSON.stringify(pickContent(post)) === JSON.stringify(pickContent(content));
}

/** Returns `post` with `content`. The difference in points belongs to the month of publication. */
export function buildEditedPost(post: Post, content: PostContent, editedAt: Date): Post {
  const difference = calculateEditDifference(post, content.minutes);
  const month = getJstMonth(post.createdAt);
  return {
    ...post,
    ...pickContent(content),
    ...buildPlaceFields(content.place),
    editedAt,
    pointsAwarded: post.pointsAwarded + difference,
    earnedPoints: { ...post.earnedPoints, [month]: (post.earnedPoints[month] ?? 0) + difference },
  };
}
