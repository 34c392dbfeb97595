import { randomUUID } from 'node:crypto';
import { getLikeId, LIKES } from '@/domain/likes/like';
import { POINTS_PER_LIKE } from '@/domain/points/activityPoints';
import { POSTS, type Post } from '@/domain/posts/post';
import { getJstMonth } from '@/domain/time/calendar';
import type { User } from '@/domain/users/user';
import retry from 'async-retry';
import { FieldValue, GrpcStatus, type WriteBatch } from 'firebase-admin/firestore';
import { addHeroRow } from '../ledger/ledger';
import { getCollection, hasGrpcStatus } from '../runtime/database';
import type { ServerServices } from '../runtime/services';
import { incrementLikeStatistics } from '../users/statistics';

// A like is a batch of increments, because transactions on one popular post abort each other.
// A precondition on the like document makes the batch apply at most once. Each function
// resolves to whether its batch was applied.

interface LikeTarget {
  post: Post;
  author: User;
  userId: string;
}

export async function addLike(services: ServerServices, target: LikeTarget): Promise<boolean> {
  const like = { postId: target.post.id, userId: target.userId, createdAt: services.getNow() };
  const batch = services.firestore.batch();
  batch.create(getCollection(services, LIKES).doc(getLikeId(like.postId, like.userId)), like);
  addLikeEffects(services, batch, target, { sign: 1, month: getJstMonth(like.createdAt) });
  return commitOnce(batch, GrpcStatus.ALREADY_EXISTS);
}

export async function removeLike(services: ServerServices, target: LikeTarget): Promise<boolean> {
  const likeId = getLikeId(target.post.id, target.userId);
  const snapshot = await getCollection(services, LIKES).doc(likeId).get();
  const like = snapshot.data();
  if (!like) return false;

  const batch = services.firestore.batch();
  batch.delete(snapshot.ref, { lastUpdateTime: snapshot.updateTime });
  addLikeEffects(services, batch, target, { sign: -1, month: getJstMonth(like.createdAt) });
  return commitOnce(batch, GrpcStatus.FAILED_PRECONDITION);
}

function addLikeEffects(
  services: ServerServices,
  batch: WriteBatch,
  { post, author }: LikeTarget,
  { sign, month }: { sign: 1 | -1; month: string },
): void {
  const { id: postId, activityDate } = post;
  const amount = sign * POINTS_PER_LIKE;
  const reason = sign === 1 ? 'like-added' : 'like-removed';

  batch.update(getCollection(services, POSTS).doc(postId), {
    likeCount: FieldValue.increment(sign),
    [`countedLikes.${activityDate}`]: FieldValue.increment(sign),
    [`earnedPoints.${month}`]: FieldValue.increment(amount),
    [`creditedPoints.${month}`]: FieldValue.increment(amount),
  });
  const id = `like_${randomUUID()}`;
  addHeroRow(services, batch, { id, user: author, reason, amount, month, refId: postId });
  incrementLikeStatistics(services, batch, { authorId: author.id, activityDate, difference: sign });
}

/** Retries on contention. `duplicateStatus` means that an identical request has committed. */
function commitOnce(batch: WriteBatch, duplicateStatus: GrpcStatus): Promise<boolean> {
  return retry(
    async (stopRetrying) => {
      try {
        await batch.commit();
        return true;
      } catch (error) {
        if (hasGrpcStatus(error, GrpcStatus.ABORTED)) throw error;
        if (!hasGrpcStatus(error, duplicateStatus)) stopRetrying(error);
        return false;
      }
    },
    { retries: 6, minTimeout: 50 },
  );
}
