import { COMMENTS } from '@/domain/comments/comment';
import { buildPostTombstone } from '@/domain/posts/deletion';
import { POSTS } from '@/domain/posts/post';
import { DELETED_AUTHOR_ID } from '@/domain/users/deletion';
import { changeCommentStatus } from '../comments/changeCommentStatus';
import { deleteMatchingUploads } from '../media/deleteMatchingUploads';
import { UPLOADS } from '../media/uploads';
import { getCollection } from '../runtime/database';
import { processInBatches } from '../runtime/processInBatches';
import type { ServerServices } from '../runtime/services';

// Posts and comments stay as tombstones, because other members' likes, replies and tips refer to them.

/** Bypasses savePost: the author's points and statistics are removed whole, not reversed. */
export function removePosts(services: ServerServices, userId: string): Promise<void> {
  const query = getCollection(services, POSTS).where('authorId', '==', userId);
  return processInBatches(services, query, (transaction, posts) => {
    for (const post of posts) {
      transaction.set(post.ref, {
        ...buildPostTombstone(post.data()),
        authorId: DELETED_AUTHOR_ID,
      });
    }
  });
}

export function removeComments(services: ServerServices, userId: string): Promise<void> {
  const query = getCollection(services, COMMENTS).where('authorId', '==', userId);
  return processInBatches(services, query, (transaction, comments) => {
    for (const comment of comments) {
      changeCommentStatus(services, transaction, comment.data(), {
        status: 'deleted',
        hiddenReason: null,
      });
      transaction.update(comment.ref, { authorId: DELETED_AUTHOR_ID });
    }
  });
}

export function removeUploads(services: ServerServices, userId: string): Promise<void> {
  return deleteMatchingUploads(
    services,
    getCollection(services, UPLOADS).where('ownerId', '==', userId),
  );
}
