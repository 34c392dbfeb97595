import { ApiError } from '@/domain/api/errors';
import { hasSameContent } from '@/domain/posts/editing';
import { POSTS } from '@/domain/posts/post';
import { editPostContract } from '@/domain/posts/postInput';
import { requireActiveUser } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { readDocument, runTransaction } from '../runtime/database';
import { applyPostEdit } from './applyPostEdit';

export const editPost = defineCallable({
  contract: editPostContract,
  checkAccess: requireActiveUser,
  dailyLimit: 200,
  getConflictKey: ({ postId }) => `post/${postId}`,
  handle: ({ services, caller: author, input: { postId, ...fields }, markAsRetry }) =>
    runTransaction(services, async (transaction) => {
      const post = await readDocument(services, transaction, POSTS, postId);
      if (post?.authorId !== author.id) {
        throw new ApiError('permission-denied', `postId (${postId}) is not a post of the caller`);
      }
      const content = { ...fields, audience: fields.audience ?? post.audience };
      if (hasSameContent(post, content)) markAsRetry();
      await applyPostEdit(services, transaction, { author, post, content });
    }),
});
