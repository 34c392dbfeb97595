import { diffCounts } from '../counts';
import type { Post } from './post';

/**
 * Returns `post` with the credit that its status entitles it to. Deletion and a moderator's hide
 * forfeit its points; only a visible post counts in the author's statistics.
 */
export function reconcilePostPoints(post: Post): Post {
  const isForfeited = post.status === 'deleted' || post.hiddenReason === 'moderator';
  return {
    ...post,
    creditedPoints: isForfeited ? {} : post.earnedPoints,
    countedLikes: post.status === 'visible' ? { [post.activityDate]: post.likeCount } : {},
  };
}

export function isPostReconciled(post: Post): boolean {
  const reconciledPost = reconcilePostPoints(post);
  return (
    diffCounts(post.creditedPoints, reconciledPost.creditedPoints).length === 0 &&
    diffCounts(post.countedLikes, reconciledPost.countedLikes).length === 0
  );
}
