import { LIKES } from '@/domain/likes/like';
import { POSTS } from '@/domain/posts/post';
import { isPostReconciled } from '@/domain/posts/reconciliation';
import { DELETED_AUTHOR_ID } from '@/domain/users/deletion';
import { USERS } from '@/domain/users/user';
import { syncLikeNotification } from '../notifications/syncLikeNotification';
import { savePost } from '../posts/savePost';
import { fetchDocument, readDocument, runTransaction } from '../runtime/database';
import type { ServerServices } from '../runtime/services';
import { defineTrigger } from '../runtime/trigger';

export const onLikeWritten = defineTrigger({
  name: 'onLikeWritten',
  collection: LIKES,
  handle: async (services, { before, after }) => {
    const like = after ?? before;
    const post = like && (await fetchDocument(services, POSTS, like.postId));
    if (!post) return;

    // A like takes no lock, so it can commit just after its post was deleted, hidden or re-dated.
    if (!isPostReconciled(post)) await reconcileStoredPost(services, post.id);
    if (post.authorId !== DELETED_AUTHOR_ID) {
      await syncLikeNotification(services, { post, like, isRemoval: !after });
    }
  },
});

function reconcileStoredPost(services: ServerServices, postId: string): Promise<void> {
  return runTransaction(services, async (transaction) => {
    const post = await readDocument(services, transaction, POSTS, postId);
    const author = post && (await fetchDocument(services, USERS, post.authorId));
    if (author) savePost(services, transaction, { author, before: post, after: post });
  });
}
