import { createStore } from 'zustand';
import { defineAccountValue, type Account } from '@/shared/account/account';
import { fetchLikedPostIds } from './likeRepository';

export interface LikeState {
  isLiked: boolean;
  likeCount: number;
}

interface LikeEntry {
  /** As the server last confirmed it. */
  isLiked: boolean;
  /** What the button shows while a request is in flight. */
  optimistic?: LikeState;
}

/** The account's own likes, by post id. */
export const getLikeStore = defineAccountValue(() =>
  createStore<Record<string, LikeEntry>>(() => ({})),
);

export async function preloadLikes(account: Account, postIds: string[]): Promise<void> {
  const store = getLikeStore(account);
  const unknownIds = postIds.filter((postId) => !store.getState()[postId]);
  const likedIds = await fetchLikedPostIds(account, unknownIds);
  const fetchedEntries = Object.fromEntries(
    unknownIds.map((postId) => [postId, { isLiked: likedIds.has(postId) }]),
  );
  // An entry that a tap created during the fetch is newer, so it wins.
  store.setState((entries) => ({ ...fetchedEntries, ...entries }));
}
