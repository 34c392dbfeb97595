import type { Post } from '@/domain/posts/post';
import { useCurrentUser } from '@/shared/account/currentUser';

const UNDER_REVIEW = { name: 'underReview', icon: 'hourglass', tone: 'points' } as const;
const HIDDEN = { name: 'hidden', icon: 'eye-off', tone: 'danger' } as const;
const AUTHOR_HIDDEN = { ...HIDDEN, name: 'authorHidden' } as const;

/** Returns how a hidden post is marked for its author. `name` is a key under `posts`. */
export function useHiddenNotice(
  post: Pick<Post, 'hiddenReason'>,
): typeof UNDER_REVIEW | typeof HIDDEN | typeof AUTHOR_HIDDEN {
  const { isHiddenByModerator } = useCurrentUser();
  if (post.hiddenReason === 'moderator') return HIDDEN;
  return isHiddenByModerator ? AUTHOR_HIDDEN : UNDER_REVIEW;
}
