import { countedPostSchema } from '@/domain/areas/areaTotals';
import { COMMENTS } from '@/domain/comments/comment';
import { POST_TOMBSTONE_FIELDS } from '@/domain/posts/deletion';
import { POSTS, postSchema } from '@/domain/posts/post';
import { DELETED_AUTHOR_ID } from '@/domain/users/deletion';
import { updateAreaTotals } from '../areas/updateAreaTotals';
import { saveComments } from '../comments/saveComments';
import { deleteMatchingUploads } from '../media/deleteMatchingUploads';
import { UPLOADS } from '../media/uploads';
import { getCollection } from '../runtime/database';
import { parseRows } from '../runtime/parseOrReport';
import { processInBatches } from '../runtime/processInBatches';
import type { ServerServices } from '../runtime/services';

// Posts and comments stay as tombstones, because other members' likes, replies and tips refer to them.

/** Bypasses savePost: the author's points and statistics are removed whole, not reversed. */
export function removePosts(services: ServerServices, userId: string): Promise<void> {
  // Unparsed, so that an unreadable post is erased too. Unknown fields may be personal, and are dropped.
  const query = services.firestore
    .collection(POSTS.path)
    .where('authorId', '==', userId)
    .select(...Object.keys(postSchema.shape));
  return processInBatches(services, query, (transaction, posts) => {
    const removedPosts = posts.flatMap(
      (post) => countedPostSchema.safeParse(post.data()).data ?? [],
    );
    updateAreaTotals(services, transaction, { removedPosts });
    for (const post of posts) {
      transaction.set(post.ref, {
        ...post.data(),
        ...POST_TOMBSTONE_FIELDS,
        authorId: DELETED_AUTHOR_ID,
      });
    }
  });
}

export function removeComments(services: ServerServices, userId: string): Promise<void> {
  const query = getCollection(services, COMMENTS).where('authorId', '==', userId);
  return processInBatches(services, query, async (transaction, documents) => {
    const visibility = { status: 'deleted', hiddenReason: null } as const;
    const comments = parseRows(documents);
    await saveComments(services, transaction, comments, () => visibility);
    for (const { ref } of documents) {
      transaction.update(ref, { ...visibility, text: '', authorId: DELETED_AUTHOR_ID });
    }
  });
}

export function removeUploads(services: ServerServices, userId: string): Promise<void> {
  return deleteMatchingUploads(
    services,
    getCollection(services, UPLOADS).where('ownerId', '==', userId),
  );
}
