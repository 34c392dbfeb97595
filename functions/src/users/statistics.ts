import { isPromptPost } from '@/domain/posts/activityDate';
import type { Post } from '@/domain/posts/post';
import { getWeekStart } from '@/domain/time/calendar';
import { getEventKey, isCountedForOwner, OWN_STATISTICS } from '@/domain/users/ownStatistics';
import { getWindowStart, STATISTICS } from '@/domain/users/statistics';
import { FieldValue } from 'firebase-admin/firestore';
import { getCollection, type Writer } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

/** Adds `post` to its author's statistics (`sign` 1) or removes it (`sign` -1), without likes. */
export function incrementPostStatistics(
  services: ServerServices,
  writer: Writer,
  post: Post,
  sign: 1 | -1,
): void {
  const postCount = FieldValue.increment(sign);
  const promptPostCount = FieldValue.increment(isPromptPost(post) ? sign : 0);
  const minutes = FieldValue.increment(sign * post.minutes);
  writer.set(
    getCollection(services, STATISTICS).doc(post.authorId),
    {
      postCount,
      minutes,
      postCountByCategory: { [post.category]: postCount },
      postCountByWeek: { [getWeekStart(post.activityDate)]: postCount },
      days: { [post.activityDate]: { postCount, promptPostCount, minutes } },
    },
    { merge: true },
  );
}

interface LikeCountChange {
  authorId: string;
  activityDate: string;
  difference: number;
}

export function incrementLikeStatistics(
  services: ServerServices,
  writer: Writer,
  { authorId, activityDate, difference }: LikeCountChange,
): void {
  const likeCount = FieldValue.increment(difference);
  writer.set(
    getCollection(services, STATISTICS).doc(authorId),
    { likeCount, days: { [activityDate]: { likeCount } } },
    { merge: true },
  );
}

/** Removes the days that have left the 90-day window, which bounds the document's size. */
export async function pruneStatistics(services: ServerServices, userId: string): Promise<void> {
  const snapshot = await getCollection(services, STATISTICS).doc(userId).get();
  const windowStart = getWindowStart(services.getNow());
  const expiredDates = Object.keys(snapshot.data()?.days ?? {}).filter(
    (date) => date < windowStart,
  );
  if (expiredDates.length === 0) return;

  const days = Object.fromEntries(expiredDates.map((date) => [date, FieldValue.delete()]));
  await snapshot.ref.set({ days }, { merge: true });
}

/** Adds `post` to its author's own statistics (`sign` 1) or removes it (`sign` -1), if it counts. */
export function incrementOwnStatistics(
  services: ServerServices,
  writer: Writer,
  post: Post,
  sign: 1 | -1,
): void {
  if (!isCountedForOwner(post)) return;
  const postCount = FieldValue.increment(sign);
  const minutes = FieldValue.increment(sign * post.minutes);
  const postCountByCategory = { [post.category]: postCount };
  writer.set(
    getCollection(services, OWN_STATISTICS).doc(post.authorId),
    {
      postCount,
      minutes,
      postCountByDay: { [post.activityDate]: postCount },
      postCountByWeek: { [getWeekStart(post.activityDate)]: postCount },
      months: { [post.activityDate.slice(0, 7)]: { postCount, minutes, postCountByCategory } },
    },
    { merge: true },
  );
  saveEventMinutes(services, writer, 'postedMinutesByEvent', {
    ...post,
    userId: post.authorId,
    minutes: sign === 1 ? post.minutes : 0,
  });
}

interface EventMinutes extends Pick<Post, 'eventId' | 'activityDate' | 'minutes'> {
  userId: string;
}

export function saveEventMinutes(
  services: ServerServices,
  writer: Writer,
  field: 'postedMinutesByEvent' | 'confirmedMinutesByEvent',
  { userId, eventId, activityDate, minutes }: EventMinutes,
): void {
  if (eventId === null) return;
  writer.set(
    getCollection(services, OWN_STATISTICS).doc(userId),
    { [field]: { [getEventKey(eventId, activityDate)]: minutes } },
    { merge: true },
  );
}
