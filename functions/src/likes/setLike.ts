import { ApiError } from '@/domain/api/errors';
import { setLikeContract } from '@/domain/likes/like';
import { POSTS } from '@/domain/posts/post';
import { USERS } from '@/domain/users/user';
import { requireActiveUser } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { fetchDocument } from '../runtime/database';
import { assertNotBlocked } from '../safety/assertNotBlocked';
import { addLike, removeLike } from './likeWrites';

export const setLike = defineCallable({
  contract: setLikeContract,
  checkAccess: requireActiveUser,
  dailyLimit: 2_000,
  handle: async ({ services, caller, input: { postId, isLiked }, markAsRetry }) => {
    const post = await fetchDocument(services, POSTS, postId);
    if (post?.status !== 'visible') {
      throw new ApiError('post-unavailable', `postId (${postId}) is not a visible post`);
    }
    if (post.authorId === caller.id) {
      throw new ApiError('self-like', `postId (${postId}) belongs to the caller`);
    }
    const [author] = await Promise.all([
      fetchDocument(services, USERS, post.authorId),
      assertNotBlocked(services, caller.id, post.authorId),
    ]);
    if (author?.status !== 'active') {
      throw new ApiError('post-unavailable', `authorId (${post.authorId}) is not active`);
    }

    const target = { post, author, userId: caller.id };
    const isChanged = await (isLiked ? addLike(services, target) : removeLike(services, target));
    if (!isChanged) markAsRetry();
    const difference = isLiked ? 1 : -1;
    return { likeCount: post.likeCount + (isChanged ? difference : 0) };
  },
});
