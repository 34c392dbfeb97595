import { createStore } from 'zustand';
import { setLikeContract } from '@/domain/likes/like';
import { defineAccountValue, type Account } from '@/shared/account/account';
import { callFunction } from '@/shared/firebase/callFunction';
import { assertOnline } from '@/shared/network/connectivity';
import { confirmOutcome } from '@/shared/outcomes/confirmOutcome';
import { postCache } from '../services/postRepository';
import { likeCache } from './likeRepository';

export interface LikeState {
  isLiked: boolean;
  likeCount: number;
}

/** What a post's button shows while its request is in flight, by post id. */
export const getPendingLikes = defineAccountValue(() =>
  createStore<Partial<Record<string, LikeState>>>(() => ({})),
);

/**
 * Inverts `shownState` on screen immediately, then sends it. One request per post is in flight, and
 * the taps made meanwhile collapse into at most one more. Rejects unless the server has the new state.
 */
export async function toggleLike(
  account: Account,
  postId: string,
  shownState: LikeState,
): Promise<void> {
  assertOnline();
  const store = getPendingLikes(account);
  const pendingState = store.getState()[postId];
  const { isLiked, likeCount } = pendingState ?? shownState;
  store.setState({ [postId]: { isLiked: !isLiked, likeCount: likeCount + (isLiked ? -1 : 1) } });
  if (pendingState) return;

  try {
    for (let target = !isLiked; store.getState()[postId]?.isLiked === target; target = !target) {
      await sendLike(account, postId, target);
    }
  } catch (error) {
    // The server may have failed after its write, or the post may be deleted.
    await Promise.allSettled([
      likeCache.refetchValues(account, [postId]),
      postCache.refetchValues(account, [postId]),
    ]);
    if (likeCache.getValue(account, postId) !== store.getState()[postId]?.isLiked) throw error;
  } finally {
    store.setState({ [postId]: undefined });
  }
}

async function sendLike(account: Account, postId: string, isLiked: boolean): Promise<void> {
  const previousCount = postCache.getValue(account, postId)?.likeCount;
  const { likeCount } = await confirmOutcome(() =>
    callFunction(account.firebase, setLikeContract, { postId, isLiked }),
  );
  likeCache.setValue(account, postId, isLiked);

  // A count that changed meanwhile comes from a listener, which delivers this like too.
  const post = postCache.getValue(account, postId);
  if (post && post.likeCount === previousCount)
    postCache.setValue(account, postId, { ...post, likeCount });
}
