import { useQuery } from '@tanstack/react-query';
import type { Post } from '@/domain/posts/post';
import { useAccount } from '@/shared/account/account';
import { postCache } from '../services/postRepository';

/** Returns a post that the caller's list has preloaded, if the account can read it. */
export function useCachedPost(postId: string): Post | undefined {
  return (
    useQuery({ ...postCache.buildQuery(useAccount(), postId), enabled: false }).data ?? undefined
  );
}
