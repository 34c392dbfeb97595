import type { Post } from '@/domain/posts/post';

const UNDER_REVIEW = { name: 'underReview', icon: 'hourglass', tone: 'points' } as const;
const HIDDEN = { name: 'hidden', icon: 'eye-off', tone: 'danger' } as const;

/** Returns how a hidden post is marked for its author. `name` is a key under `posts`. */
export function getHiddenNotice(
  post: Pick<Post, 'hiddenReason'>,
): typeof UNDER_REVIEW | typeof HIDDEN {
  return post.hiddenReason === 'moderator' ? HIDDEN : UNDER_REVIEW;
}
