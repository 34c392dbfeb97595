import type { Confirmation } from '../events/confirmation';
import type { Post } from '../posts/post';
import { getActivityPoints } from '../posts/reconciliation';
import { isCountedForOwner } from '../users/ownStatistics';

type PostFields = Pick<Post, 'id' | 'activityDate' | 'category' | 'text' | 'place' | 'minutes'>;

/** One row of History or a report: a post, time that a host confirmed, or both of one event. */
export interface Activity extends PostFields {
  /** Activity points, without likes. */
  points: number;
  confirmedMinutes: number;
  post: Post | null;
  confirmation: Confirmation | null;
}

/**
 * Merges each confirmation into a counted post of its event and date, or else gives it a row of
 * its own, so that its time counts once. `posts` and the result are newest first.
 */
export function buildActivities(posts: Post[], confirmations: Confirmation[]): Activity[] {
  const unmerged = new Map(confirmations.map((entry) => [entry.eventId, entry]));
  const postActivities = posts.map((post) => {
    const confirmation = post.eventId === null ? undefined : unmerged.get(post.eventId);
    if (confirmation?.activityDate !== post.activityDate || !isCountedForOwner(post)) {
      return buildPostActivity(post);
    }
    unmerged.delete(confirmation.eventId);
    return buildMergedActivity(post, confirmation);
  });
  return [...postActivities, ...[...unmerged.values()].map(buildConfirmedActivity)].sort(
    (first, second) => Date.parse(second.activityDate) - Date.parse(first.activityDate),
  );
}

export function buildPostActivity(post: Post): Activity {
  const { id, activityDate, category, text, place, minutes } = post;
  const fields = { id, activityDate, category, text, place, minutes };
  return {
    ...fields,
    points: getActivityPoints(post),
    confirmedMinutes: 0,
    post,
    confirmation: null,
  };
}

function buildConfirmedActivity(confirmation: Confirmation): Activity {
  const { eventId, eventTitle, activityDate, category, place, minutes } = confirmation;
  const id = `event/${eventId}`;
  const fields = { id, activityDate, category, text: eventTitle, place, minutes };
  return { ...fields, points: 0, confirmedMinutes: minutes, post: null, confirmation };
}

/** The category is the event's, because that is what the host confirmed. */
function buildMergedActivity(post: Post, confirmation: Confirmation): Activity {
  return {
    ...buildPostActivity(post),
    category: confirmation.category,
    place: post.place ?? confirmation.place,
    minutes: Math.max(post.minutes, confirmation.minutes),
    confirmedMinutes: confirmation.minutes,
    confirmation,
  };
}

/** Totals, calendars and reports omit hidden posts, as a user's own statistics do. */
export function filterCountedActivities(activities: Activity[]): Activity[] {
  return activities.filter(({ post }) => post === null || isCountedForOwner(post));
}
