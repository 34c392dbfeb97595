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
  /** `isLiked` may be outdated, so the next page fetches it again. */
  isStale?: boolean;
  /** What the button shows while a request is in flight. */
  optimistic?: LikeState;
}

/** The account's own likes, by post id. */
export const getLikeStore = defineAccountValue(() =>
  createStore<Record<string, LikeEntry>>(() => ({})),
);

/** Marks every entry as stale, because another device of the account may have changed it. */
export function expireLikes(account: Account): void {
  const store = getLikeStore(account);
  const staleEntries = Object.entries(store.getState()).map(
    ([postId, entry]) => [postId, { ...entry, isStale: true }] as const,
  );
  store.setState(Object.fromEntries(staleEntries));
}

export async function preloadLikes(account: Account, postIds: string[]): Promise<void> {
  const store = getLikeStore(account);

  function isUnknown(postId: string): boolean {
    const entry = store.getState()[postId];
    return !entry || (entry.isStale === true && !entry.optimistic);
  }

  const unknownIds = postIds.filter(isUnknown);
  const likedIds = await fetchLikedPostIds(account, unknownIds);
  // An entry that a tap changed during the fetch is newer, so it stays.
  const fetchedEntries = unknownIds
    .filter(isUnknown)
    .map((postId) => [postId, { isLiked: likedIds.has(postId) }] as const);
  store.setState(Object.fromEntries(fetchedEntries));
}
