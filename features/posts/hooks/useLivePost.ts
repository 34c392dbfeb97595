import { useCallback } from 'react';
import type { Post } from '@/domain/posts/post';
import { useBlockedUserIds } from '@/features/safety/hooks/useBlockedUserIds';
import { useAccount } from '@/shared/account/account';
import {
  useSubscription,
  type Subscribe,
  type Subscription,
} from '@/shared/firebase/useSubscription';
import { watchPost } from '../services/watchPost';
import { useCachedPost } from './useCachedPost';

/** Returns the cached post immediately, then each change. `value` is `null` for an unavailable post. */
export function useLivePost(postId: string): Subscription<Post | null> {
  const account = useAccount();
  const post = useCachedPost(postId);
  const subscribe = useCallback<Subscribe<{ isAvailable: boolean }>>(
    (observer) => watchPost(account, postId, observer),
    [account, postId],
  );
  const { value, error, retry } = useSubscription(subscribe);
  const blockedIds = useBlockedUserIds();
  const isBlocked = post !== undefined && blockedIds.has(post.authorId);
  return { value: isBlocked || value?.isAvailable === false ? null : post, error, retry };
}
