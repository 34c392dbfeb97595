import { getLikeId, LIKES, type Like } from '@/domain/likes/like';
import {
  getHiddenRecipientId,
  NOTIFICATIONS,
  type Notification,
} from '@/domain/notifications/notification';
import type { Post } from '@/domain/posts/post';
import { getCollection, readDocument, runTransaction } from '../runtime/database';
import { saveChanges } from '../runtime/saveChanges';
import type { ServerServices } from '../runtime/services';

const MAX_ACTOR_COUNT = 100;

type LikeRow = Extract<Notification, { type: 'like' }>;

interface LikeEvent {
  post: Post;
  like: Like;
  isRemoval: boolean;
}

/** Makes the post's one like notification name the liker only while their like exists. */
export function syncLikeNotification(
  services: ServerServices,
  { post, like, isRemoval }: LikeEvent,
): Promise<void> {
  const reference = getCollection(services, NOTIFICATIONS).doc(getLikeNotificationId(post.id));
  return runTransaction(services, async (transaction) => {
    const before = (await transaction.get(reference)).data();
    if (!before && post.status !== 'visible') return;

    const row = before?.type === 'like' ? before : buildEmptyRow(post, like);
    const isKnownActor = [...row.actorIds, ...(row.formerActorIds ?? [])].includes(like.userId);
    const isNewLike = !isRemoval && !isKnownActor && (!before || like.createdAt > row.createdAt);
    // Any other event can be repeated or out of order, so the stored like decides.
    const currentLike = isNewLike
      ? like
      : await readDocument(services, transaction, LIKES, getLikeId(post.id, like.userId));
    const updatedRow =
      isNewLike && post.status === 'visible'
        ? addNewLike(row, like)
        : setActor(row, like.userId, currentLike !== undefined);

    const hasActors = updatedRow.actorIds.length > 0;
    const userId = hasActors ? post.authorId : getHiddenRecipientId(post.authorId);
    saveChanges(transaction, reference, { before, after: { ...updatedRow, userId } });
  });
}

export function getLikeNotificationId(postId: string): string {
  return `like_${postId}`;
}

function buildEmptyRow({ id: targetId, authorId: userId }: Post, { createdAt }: Like): LikeRow {
  const id = getLikeNotificationId(targetId);
  return { id, type: 'like', userId, targetId, actorIds: [], read: false, createdAt };
}

/** The new `createdAt` makes the row a new event, which is pushed. */
function addNewLike(row: LikeRow, { userId, createdAt }: Like): LikeRow {
  const actorIds = [userId, ...row.actorIds].slice(0, MAX_ACTOR_COUNT);
  return { ...row, actorIds, read: false, createdAt };
}

function setActor(row: LikeRow, actorId: string, isLiking: boolean): LikeRow {
  return {
    ...row,
    actorIds: setMembership(row.actorIds, actorId, isLiking).slice(0, MAX_ACTOR_COUNT),
    formerActorIds: setMembership(row.formerActorIds ?? [], actorId, !isLiking).slice(
      -MAX_ACTOR_COUNT,
    ),
  };
}

function setMembership(ids: string[], id: string, isMember: boolean): string[] {
  return isMember ? [...new Set([...ids, id])] : ids.filter((otherId) => otherId !== id);
}
