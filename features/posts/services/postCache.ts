import { createStore } from 'zustand';
import type { Post } from '@/domain/posts/post';
import { defineAccountValue, type Account } from '@/shared/account/account';

/** The latest known version of each post by id, so that a change shows on every screen immediately. */
export const getPostCache = defineAccountValue(() => createStore<Record<string, Post>>(() => ({})));

/** An unchanged post keeps its identity, so that its card does not re-render. */
export function cachePosts(account: Account, posts: Post[]): void {
  const cache = getPostCache(account);
  const changedPosts = posts.filter(
    (post) => JSON.stringify(post) !== JSON.stringify(cache.getState()[post.id]),
  );
  cache.setState(Object.fromEntries(changedPosts.map((post) => [post.id, post])));
}

/** Removes a post that the account can no longer read from every screen. */
export function evictPost(account: Account, postId: string): void {
  const cache = getPostCache(account);
  const remainingEntries = Object.entries(cache.getState()).filter(([id]) => id !== postId);
  cache.setState(Object.fromEntries(remainingEntries), true);
}
