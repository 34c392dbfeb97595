import { useStore } from 'zustand';
import type { Post } from '@/domain/posts/post';
import { useAccount } from '@/shared/account/account';
import { getLikeStore, type LikeState } from './likeStore';

export function useLikeState(post: Post): LikeState {
  const entry = useStore(getLikeStore(useAccount()), (entries) => entries[post.id]);
  return entry?.optimistic ?? { isLiked: entry?.isLiked ?? false, likeCount: post.likeCount };
}
