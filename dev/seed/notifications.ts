import { randomUUID } from 'node:crypto';
import {
  isOwnAction,
  NOTIFICATIONS,
  type NotificationContent,
} from '@/domain/notifications/notification';
import { getRankForPoints } from '@/domain/points/ranks';
import { getLikeNotificationId } from '@/functions/src/notifications/syncLikeNotification';
import { compareDesc } from 'date-fns/compareDesc';
import { differenceInHours } from 'date-fns/differenceInHours';
import { max } from 'date-fns/max';
import type { Activity } from './activity';
import type { SeedWriter } from './seedWriter';

const LIKED_POST_COUNT = 4;
const MAX_UNREAD_AGE_HOURS = 12;

export function addSeedNotification(
  writer: SeedWriter,
  content: NotificationContent & { id: string; createdAt: Date },
  now: Date,
): void {
  const read = differenceInHours(now, content.createdAt) > MAX_UNREAD_AGE_HOURS;
  if (!isOwnAction(content)) writer.addDocument(NOTIFICATIONS, content.id, { ...content, read });
}

/** Adds the like rows of a member's newest posts, and a row for each rank that they reached. */
export function seedNotifications(writer: SeedWriter, activity: Activity, now: Date): void {
  const userId = activity.person.id;

  for (const { id: targetId } of activity.posts.slice(0, LIKED_POST_COUNT)) {
    const id = getLikeNotificationId(targetId);
    const likes = activity.likes
      .filter((like) => like.postId === targetId)
      .sort((first, second) => compareDesc(first.createdAt, second.createdAt));
    const actorIds = likes.map((like) => like.userId);
    const createdAt = max(likes.map((like) => like.createdAt));
    addSeedNotification(writer, { id, type: 'like', userId, targetId, actorIds, createdAt }, now);
  }

  let totalPoints = 0;
  for (const { pointsAwarded, likeCount, createdAt } of [...activity.posts].reverse()) {
    const previousRank = getRankForPoints(totalPoints);
    totalPoints += pointsAwarded + likeCount;
    const rank = getRankForPoints(totalPoints);
    if (rank === previousRank) continue;
    const id = randomUUID();
    addSeedNotification(
      writer,
      { id, type: 'rank-up', userId, targetId: userId, rank, createdAt },
      now,
    );
  }
}
