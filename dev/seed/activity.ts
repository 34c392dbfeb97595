import { assignAreas } from '@/domain/areas/assignAreas';
import type { Like } from '@/domain/likes/like';
import { buildPlaceFields } from '@/domain/places/place';
import { calculateActivityPoints } from '@/domain/points/activityPoints';
import { getRankForPoints } from '@/domain/points/ranks';
import { buildNewPost, type Post } from '@/domain/posts/post';
import { reconcilePostPoints } from '@/domain/posts/reconciliation';
import { getJstDate, getJstDayStart, getJstMonth, shiftDate } from '@/domain/time/calendar';
import { subMinutes } from 'date-fns/subMinutes';
import { listDeeds, type Deed } from './deeds';
import { PEOPLE, type Person } from './people';
import { listPlaces } from './places';
import { pickDistinctItems, pickInteger, pickItem } from './random';
import { listPhotoUrls } from './uploads';

const MINUTES_PER_DAY = 24 * 60;
// Older posts get fewer likes, which keeps the seed small enough to load in seconds.
const POPULAR_POST_COUNT = 8;
const MAX_LIKE_COUNT = 16;

const EVERYDAY_POST_COUNT = 60;
const LONGEST_DEED_COUNT = 3;

const MAX_GAP_DAYS = { S: 2, A: 4, B: 5, C: 12 };

export interface Activity {
  person: Person;
  /** Newest first. Ids are `<uid>-<index>`. */
  posts: Post[];
  /** The likes on `posts`. */
  likes: Like[];
}

/** Walks back from `now`, adding posts until the person has their target points. */
export function buildActivity(person: Person, now: Date): Activity {
  const maxGapDays = MAX_GAP_DAYS[getRankForPoints(person.targetPoints)];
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
    activity.posts.push(assignAreas(post, person.prefecture));
    activity.likes.push(
      ...likers.map(({ id }) => ({
        postId: post.id,
        userId: id,
        createdAt: pickLikeTime(post, now),
      })),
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
  const deed = pickDeed(person, index);
  const pointsAwarded = calculateActivityPoints(deed.minutes);
  const likeCount = index < POPULAR_POST_COUNT ? pickInteger(1, MAX_LIKE_COUNT) : pickInteger(0, 1);
  const post = buildNewPost({
    id: `${person.id}-${index}`,
    authorId: person.id,
    ...deed,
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

/** Old posts are the person's longest deeds, so that a high rank needs fewer documents. */
function pickDeed(person: Person, index: number): Deed {
  const deeds = person.categories
    .flatMap(listDeeds)
    .sort((first, second) => second.minutes - first.minutes);
  return pickItem(index < EVERYDAY_POST_COUNT ? deeds : deeds.slice(0, LONGEST_DEED_COUNT));
}

/** Returns a time after the post and on its JST day, so that both count for the same month. */
function pickLikeTime({ createdAt }: Post, now: Date): Date {
  const nextDayStart = getJstDayStart(shiftDate(getJstDate(createdAt), 1));
  const intervalMs = Math.min(nextDayStart.getTime(), now.getTime()) - createdAt.getTime();
  return new Date(createdAt.getTime() + (intervalMs * pickInteger(1, 99)) / 100);
}
