import type { Like } from '@/domain/likes/like';
import { buildPlaceFields } from '@/domain/places/place';
import { calculateActivityPoints } from '@/domain/points/activityPoints';
import { getRankForPoints } from '@/domain/points/ranks';
import { buildNewPost, type Post } from '@/domain/posts/post';
import { reconcilePostPoints } from '@/domain/posts/reconciliation';
import { getJstDate, getJstMonth, shiftDate } from '@/domain/time/calendar';
import { subMinutes } from 'date-fns/subMinutes';
import { PEOPLE, type Person } from './people';
import { listPlaces } from './places';
import { POST_TEXTS } from './postTexts';
import { pickDistinctItems, pickInteger, pickItem } from './random';
import { listPhotoUrls } from './uploads';

const MINUTES_PER_DAY = 24 * 60;
// Older posts get fewer likes, which keeps the seed small enough to load in seconds.
const POPULAR_POST_COUNT = 8;

const HABITS_BY_RANK = {
  S: { maxGapDays: 2, minutes: [90, 180, 240, 300, 300, 360] },
  A: { maxGapDays: 4, minutes: [60, 120, 180, 240, 300] },
  B: { maxGapDays: 5, minutes: [45, 60, 90, 120, 180] },
  C: { maxGapDays: 12, minutes: [10, 15, 30, 45, 60, 90] },
};

export interface Activity {
  person: Person;
  /** Newest first. Ids are `<uid>-<index>`. */
  posts: Post[];
  /** The likes on `posts`. */
  likes: Like[];
}

/** Walks back from `now`, adding posts until the person has their target points. */
export function buildActivity(person: Person, now: Date): Activity {
  const { maxGapDays } = HABITS_BY_RANK[getRankForPoints(person.targetPoints)];
  const others = PEOPLE.filter((other) => other !== person);
  const places = listPlaces(person);
  const activity: Activity = { person, posts: [], likes: [] };
  let createdAt = subMinutes(now, pickInteger(10, maxGapDays ** 2 * 30));
  let totalPoints = 0;

  while (totalPoints < person.targetPoints) {
    const index = activity.posts.length;
    const textPost = buildPost(person, index, createdAt);
    const post = {
      ...textPost,
      ...buildPlaceFields(places[index % places.length] ?? null),
      photoUrls: listPhotoUrls(person, textPost, index, now),
    };
    const likers = pickDistinctItems(others, post.likeCount);
    activity.posts.push(post);
    activity.likes.push(
      ...likers.map(({ id }) => ({ postId: post.id, userId: id, createdAt: post.createdAt })),
    );
    totalPoints += post.pointsAwarded + post.likeCount;
    createdAt = subMinutes(
      createdAt,
      pickInteger(MINUTES_PER_DAY / 3, maxGapDays * MINUTES_PER_DAY),
    );
  }
  return activity;
}

function buildPost(person: Person, index: number, createdAt: Date): Post {
  const category = pickItem(person.categories);
  const minutes = pickItem(HABITS_BY_RANK[getRankForPoints(person.targetPoints)].minutes);
  const pointsAwarded = calculateActivityPoints(minutes);
  const likeCount =
    index < POPULAR_POST_COUNT
      ? pickInteger(1, Math.floor(pointsAwarded * 0.8))
      : pickInteger(0, 1);
  const post = buildNewPost({
    id: `${person.id}-${index}`,
    authorId: person.id,
    category,
    text: pickItem(POST_TEXTS[category][person.language]),
    minutes,
    activityDate: shiftDate(getJstDate(createdAt), pickItem([0, 0, 0, 0, 0, 0, -1, -2])),
    composedAt: createdAt,
    createdAt,
    pointsAwarded,
  });
  return reconcilePostPoints({
    ...post,
    likeCount,
    revision: 1,
    earnedPoints: { [getJstMonth(createdAt)]: pointsAwarded + likeCount },
  });
}
