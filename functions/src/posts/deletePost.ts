import { ApiError } from '@/domain/api/errors';
import { buildPostTombstone, deletePostContract } from '@/domain/posts/deletion';
import { POSTS } from '@/domain/posts/post';
import { releaseUploads } from '../media/releaseUploads';
import { requireActiveUser } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { readDocument, runTransaction } from '../runtime/database';
import { savePost } from './savePost';

export const deletePost = defineCallable({
  contract: deletePostContract,
  checkAccess: requireActiveUser,
  dailyLimit: 500,
  handle: ({ services, caller: author, input: { postId }, markAsRetry }) =>
    runTransaction(services, async (transaction) => {
      const post = await readDocument(services, transaction, POSTS, postId);
      if (!post) throw new ApiError('post-unavailable', `postId (${postId}) does not exist`);
      if (post.authorId !== author.id) {
        throw new ApiError('permission-denied', `postId (${postId}) has another author`);
      }
      if (post.status === 'deleted') return markAsRetry();

      await releaseUploads(services, transaction, { type: 'post', id: postId }, post.photoUrls);
      savePost(services, transaction, { author, before: post, after: buildPostTombstone(post) });
    }),
});
