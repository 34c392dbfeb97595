import { useStore } from 'zustand';
import type { Post } from '@/domain/posts/post';
import { useAccount } from '@/shared/account/account';
import { getPostCache } from '../services/postCache';

export function useCachedPost(postId: string): Post | undefined {
  return useStore(getPostCache(useAccount()), (posts) => posts[postId]);
}
