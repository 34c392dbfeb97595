import { diffCounts } from '../counts';
import type { Post } from './post';

/**
 * Returns `post` with the status of its audience, and the credit that it is entitled to. Deletion,
 * a moderator's hide and a private audience forfeit its points; only a visible post counts in the
 * author's public statistics.
 */
export function reconcilePostPoints(post: Post): Post {
  const status = resolveStatus(post);
  const isForfeited =
    status === 'deleted' || post.hiddenReason === 'moderator' || post.audience === 'private';
  return {
    ...post,
    status,
    creditedPoints: isForfeited ? {} : post.earnedPoints,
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
