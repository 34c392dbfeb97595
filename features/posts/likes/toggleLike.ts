import { setLikeContract } from '@/domain/likes/like';
import type { Post } from '@/domain/posts/post';
import type { Account } from '@/shared/account/account';
import { callFunction } from '@/shared/firebase/callFunction';
import { assertOnline } from '@/shared/network/connectivity';
import { cachePosts, getPostCache } from '../services/postCache';
import { getLikeStore } from './likeStore';

/**
 * Flips the like on screen immediately, then sends it. One request per post is in flight, and the taps
 * made meanwhile collapse into at most one more. A rejection rolls back and rejects.
 */
export async function toggleLike(account: Account, post: Post): Promise<void> {
  assertOnline();
  const store = getLikeStore(account);
  const entry = store.getState()[post.id] ?? { isLiked: false };
  const shown = entry.optimistic ?? { isLiked: entry.isLiked, likeCount: post.likeCount };
  const optimistic = {
    isLiked: !shown.isLiked,
    likeCount: shown.likeCount + (shown.isLiked ? -1 : 1),
  };
  store.setState({ [post.id]: { ...entry, optimistic } });

  const isRequestInFlight = entry.optimistic !== undefined;
  if (!isRequestInFlight) await sendUntilConfirmed(account, post, entry.isLiked);
}

async function sendUntilConfirmed(account: Account, post: Post, wasLiked: boolean): Promise<void> {
  const store = getLikeStore(account);
  let isLiked = wasLiked;
  let isStale = true;
  try {
    while (store.getState()[post.id]?.optimistic?.isLiked === !isLiked) {
      await callFunction(account.firebase, setLikeContract, { postId: post.id, isLiked: !isLiked });
      isLiked = !isLiked;
    }
    isStale = false;
  } finally {
    updateCachedLikeCount(account, post, Number(isLiked) - Number(wasLiked));
    store.setState({ [post.id]: { isLiked, isStale } });
  }
}

/** A count that changed since the tap comes from a listener, which delivers this like too. */
function updateCachedLikeCount(account: Account, tappedPost: Post, difference: number): void {
  const post = getPostCache(account).getState()[tappedPost.id];
  if (post?.likeCount === tappedPost.likeCount) {
    cachePosts(account, [{ ...post, likeCount: post.likeCount + difference }]);
  }
}
