import { LIKES, type Like } from '@/domain/likes/like';
import { getActorIds, NOTIFICATIONS } from '@/domain/notifications/notification';
import { POINTS_PER_LIKE } from '@/domain/points/activityPoints';
import { POSTS, type Post } from '@/domain/posts/post';
import { getJstMonth } from '@/domain/time/calendar';
import { USERS } from '@/domain/users/user';
import { subDays } from 'date-fns/subDays';
import { FieldValue, type CollectionReference, type Transaction } from 'firebase-admin/firestore';
import { savePostPoints } from '../posts/savePost';
import { getCollection } from '../runtime/database';
import { parseOrReport, parseRows } from '../runtime/parseOrReport';
import { processInBatches } from '../runtime/processInBatches';
import type { ServerServices } from '../runtime/services';
import type { DeletionJob } from './deletionJobs';

// A commit allows 500 increments on one document, and a like makes up to 4 on its author's statistics.
const LIKE_BATCH_SIZE = 100;
const LIKE_REVERSAL_DAYS = 30;

/** Lowers the count of each post that the user liked. Its author keeps the point of an old like. */
export function removeLikes(
  services: ServerServices,
  { userId, requestedAt }: DeletionJob,
): Promise<void> {
  return processInBatches(
    services,
    getCollection(services, LIKES).where('userId', '==', userId),
    async (transaction, documents) => {
      const likes = parseRows(documents);
      const postIds = likes.map((like) => like.postId);
      const posts = await readAll(transaction, getCollection(services, POSTS), postIds);
      const authorIds = posts.map((post) => post.authorId);
      const authors = await readAll(transaction, getCollection(services, USERS), authorIds);

      for (const like of likes) {
        const before = posts.find(({ id }) => id === like.postId);
        const author = authors.find(({ id }) => id === before?.authorId);
        if (!before || !author) continue;
        const after = subtractLike(before, like, requestedAt);
        savePostPoints(services, transaction, { author, before, after });
      }
      for (const { ref } of documents) transaction.delete(ref);
    },
    LIKE_BATCH_SIZE,
  );
}

function subtractLike(post: Post, like: Like, deletedAt: Date): Post {
  const likeCount = post.likeCount - 1;
  if (like.createdAt < subDays(deletedAt, LIKE_REVERSAL_DAYS)) return { ...post, likeCount };

  const month = getJstMonth(like.createdAt);
  const monthPoints = (post.earnedPoints[month] ?? 0) - POINTS_PER_LIKE;
  return { ...post, likeCount, earnedPoints: { ...post.earnedPoints, [month]: monthPoints } };
}

/** Reads `ids` in one round trip, and omits the documents that are missing or unreadable. */
async function readAll<Document>(
  transaction: Transaction,
  collection: CollectionReference<Document>,
  ids: string[],
): Promise<Document[]> {
  if (ids.length === 0) return [];
  const documents = await transaction.getAll(...[...new Set(ids)].map((id) => collection.doc(id)));
  return parseRows(documents);
}

export async function removeFromLikeNotifications(
  services: ServerServices,
  userId: string,
): Promise<void> {
  const notifications = getCollection(services, NOTIFICATIONS);
  const currentLikes = notifications.where('actorIds', 'array-contains', userId);
  await processInBatches(services, currentLikes, (transaction, documents) => {
    for (const document of documents) {
      const notification = parseOrReport(document);
      if (notification && getActorIds(notification).length === 1) {
        transaction.delete(document.ref);
      } else {
        transaction.update(document.ref, { actorIds: FieldValue.arrayRemove(userId) });
      }
    }
  });

  const formerLikes = notifications.where('formerActorIds', 'array-contains', userId);
  await processInBatches(services, formerLikes, (transaction, documents) => {
    for (const { ref } of documents) {
      transaction.update(ref, { formerActorIds: FieldValue.arrayRemove(userId) });
    }
  });
}
