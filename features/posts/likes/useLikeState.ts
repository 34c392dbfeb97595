import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { Post } from '@/domain/posts/post';
import { useAccount } from '@/shared/account/account';
import { useCachedPost } from '../hooks/useCachedPost';
import { likeCache } from './likeRepository';
import { getPendingLikes, type LikeState } from './toggleLike';

export function useLikeState(post: Post): LikeState {
  const account = useAccount();
  const pendingState = useStore(getPendingLikes(account), (states) => states[post.id]);
  const { data: isLiked = false } = useQuery(likeCache.buildQuery(account, post.id));
  // The list passes a new `post` one tick after the pending state ends.
  const { likeCount } = useCachedPost(post.id) ?? post;
  return pendingState ?? { isLiked, likeCount };
}
