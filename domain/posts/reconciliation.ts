import { diffCounts } from '../counts';
import type { Post } from './post';

/**
 * Returns `post` with the status of its audience, and the credit that it is entitled to. Deletion,
 * a moderator's hide and a private audience forfeit its points; only a visible post counts in the
 * author's public statistics.
 */
export function reconcilePostPoints(post: Post): Post {
  const status = resolveStatus(post);
  return {
    ...post,
    status,
    creditedPoints: isForfeited(post) ? {} : post.earnedPoints,
    countedLikes: status === 'visible' ? { [post.activityDate]: post.likeCount } : {},
  };
}

function resolveStatus({ status, audience }: Post): Post['status'] {
  if (status === 'hidden' || status === 'deleted') return status;
  return audience === 'public' ? 'visible' : 'private';
}

export function isPostReconciled(post: Post): boolean {
  const reconciledPost = reconcilePostPoints(post);
  return (
    diffCounts(post.creditedPoints, reconciledPost.creditedPoints).length === 0 &&
    diffCounts(post.countedLikes, reconciledPost.countedLikes).length === 0
  );
}

/** Returns the points, without likes, that `post` contributes to its author's total now. */
export function getActivityPoints(post: Post): number {
  return isForfeited(post) ? 0 : post.pointsAwarded;
}

function isForfeited({ status, hiddenReason, audience }: Post): boolean {
  return status === 'deleted' || hiddenReason === 'moderator' || audience === 'private';
}
