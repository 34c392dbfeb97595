import type { Post } from '@/domain/posts/post';
import { getWeekStart } from '@/domain/time/calendar';
import { getEventKey, isCountedForOwner, OWN_STATISTICS } from '@/domain/users/ownStatistics';
import { FieldValue } from 'firebase-admin/firestore';
import { getCollection, type Writer } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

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
