import { sumCounts } from '../counts';
import { buildPlaceFields } from '../places/place';
import { calculateActivityPoints, calculatePostAward } from '../points/activityPoints';
import { getJstMonth } from '../time/calendar';
import { getActivityDateRange, isDateInRange } from './activityDate';
import type { Post } from './post';
import type { PostContent } from './postInput';

/** Returns the points that changing `post` to `minutes` adds or removes. A capped post stays at 0. */
function calculateEditDifference(post: Post, minutes: number): number {
  return post.pointsAwarded === 0 ? 0 : calculateActivityPoints(minutes) - post.pointsAwarded;
}

/** Returns how an edit of `post` changes its author's total, like points included. */
export function calculateCreditDifference(
  post: Post,
  { minutes, audience }: Pick<PostContent, 'minutes' | 'audience'>,
): number {
  const earnedPoints = sumCounts(post.earnedPoints) + calculateEditDifference(post, minutes);
  return (audience === 'public' ? earnedPoints : 0) - sumCounts(post.creditedPoints);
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
    // A link that the author shared must not work again when the post becomes public.
    isSharedOnWeb: content.audience === 'private' && post.isSharedOnWeb ? null : post.isSharedOnWeb,
    pointsAwarded: post.pointsAwarded + difference,
    earnedPoints: { ...post.earnedPoints, [month]: (post.earnedPoints[month] ?? 0) + difference },
  };
}

export function isFirstPublication(post: Post, content: Pick<PostContent, 'audience'>): boolean {
  return !post.wasPublic && content.audience === 'public';
}

/**
 * Returns a post that was never public as a new publication, after `publishedTodayCount` others.
 * It earns nothing if its date has left the window of a new post.
 */
export function buildFirstPublication(post: Post, now: Date, publishedTodayCount: number): Post {
  const isRecent = isDateInRange(post.activityDate, getActivityDateRange(now));
  const pointsAwarded = isRecent ? calculatePostAward(post.minutes, publishedTodayCount) : 0;
  return {
    ...post,
    wasPublic: true,
    createdAt: now,
    editedAt: null,
    pointsAwarded,
    earnedPoints: { [getJstMonth(now)]: pointsAwarded },
  };
}
