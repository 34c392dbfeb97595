import { useStore } from 'zustand';
import type { Post } from '@/domain/posts/post';
import { useAccount } from '@/shared/account/account';
import { getPostCache } from '../services/postCache';

export function useCachedPost(postId: string): Post | undefined {
  // A deep link's `postId` can name an inherited property, such as `constructor`.
  return useStore(getPostCache(useAccount()), (posts) =>
    Object.hasOwn(posts, postId) ? posts[postId] : undefined,
  );
}
