import { LIKES } from '@/domain/likes/like';
import { getActorIds, NOTIFICATIONS } from '@/domain/notifications/notification';
import { POSTS } from '@/domain/posts/post';
import { USERS } from '@/domain/users/user';
import { savePost } from '../posts/savePost';
import { fetchDocument, getCollection, readDocument } from '../runtime/database';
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
        const post = await readDocument(services, transaction, POSTS, like.data().postId);
        const author = post && (await fetchDocument(services, USERS, post.authorId));
        if (author)
          changes.push({ author, before: post, after: { ...post, likeCount: post.likeCount - 1 } });
      }
      for (const change of changes) savePost(services, transaction, change);
      for (const like of likes) transaction.delete(like.ref);
    },
    LIKE_BATCH_SIZE,
  );
}

export function removeFromLikeNotifications(
  services: ServerServices,
  userId: string,
): Promise<void> {
  const query = getCollection(services, NOTIFICATIONS).where('actorIds', 'array-contains', userId);
  return processInBatches(services, query, (transaction, notifications) => {
    for (const notification of notifications) {
      const actorIds = getActorIds(notification.data()).filter((actorId) => actorId !== userId);
      if (actorIds.length > 0) {
        transaction.update(notification.ref, { actorIds });
      } else {
        transaction.delete(notification.ref);
      }
    }
  });
}
