import { LIKES, type Like } from '@/domain/likes/like';
import { getActorIds, NOTIFICATIONS } from '@/domain/notifications/notification';
import { POSTS } from '@/domain/posts/post';
import { USERS } from '@/domain/users/user';
import { FieldValue, type QueryDocumentSnapshot, type Transaction } from 'firebase-admin/firestore';
import { savePost, type PostChange } from '../posts/savePost';
import { getCollection } from '../runtime/database';
import { parseOrReport } from '../runtime/parseOrReport';
import { processInBatches } from '../runtime/processInBatches';
import type { ServerServices } from '../runtime/services';

// Each like locks another member's post until its batch commits.
const LIKE_BATCH_SIZE = 10;

/** Lowers the count of each post that the user liked. Its author keeps the point. */
export function removeLikes(services: ServerServices, userId: string): Promise<void> {
  const query = getCollection(services, LIKES).where('userId', '==', userId);
  return processInBatches(
    services,
    query,
    async (transaction, likes) => {
      const changes = [];
      for (const like of likes) {
        const change = await readPostChange(services, transaction, like);
        if (change) changes.push(change);
      }
      for (const change of changes) savePost(services, transaction, change);
      for (const like of likes) transaction.delete(like.ref);
    },
    LIKE_BATCH_SIZE,
  );
}

/** Resolves to `undefined` if the like, its post or the post's author is missing or unreadable. */
async function readPostChange(
  services: ServerServices,
  transaction: Transaction,
  likeDocument: QueryDocumentSnapshot<Like>,
): Promise<PostChange | undefined> {
  const like = parseOrReport(likeDocument);
  if (!like) return undefined;
  const post = parseOrReport(
    await transaction.get(getCollection(services, POSTS).doc(like.postId)),
  );
  if (!post) return undefined;
  const author = parseOrReport(await getCollection(services, USERS).doc(post.authorId).get());
  return author && { author, before: post, after: { ...post, likeCount: post.likeCount - 1 } };
}

export function removeFromLikeNotifications(
  services: ServerServices,
  userId: string,
): Promise<void> {
  const query = getCollection(services, NOTIFICATIONS).where('actorIds', 'array-contains', userId);
  return processInBatches(services, query, (transaction, notifications) => {
    for (const document of notifications) {
      const notification = parseOrReport(document);
      if (notification && getActorIds(notification).length === 1) {
        transaction.delete(document.ref);
      } else {
        transaction.update(document.ref, { actorIds: FieldValue.arrayRemove(userId) });
      }
    }
  });
}
