import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { Post } from '@/domain/posts/post';
import { useBlockedUserIds } from '@/features/safety/hooks/useBlockedUserIds';
import { useAccount } from '@/shared/account/account';
import { useLiveQuery, type LiveResult } from '@/shared/query/useLiveQuery';
import { buildLivePostQuery, postCache } from '../services/postRepository';

/** Returns the cached post immediately, then each change. `data` is `null` for an unavailable post. */
export function useLivePost(postId: string): LiveResult<Post | null> {
  const account = useAccount();
  const blockedIds = useBlockedUserIds();
  const result = useLiveQuery(buildLivePostQuery(account, postId), { isEnabled: useIsFocused() });
  const { isFetchedAfterMount } = useQuery({
    ...postCache.buildQuery(account, postId),
    enabled: false,
  });
  const post = result.data;

  // A batch caches `null` for the account's own hidden post too, so the listener must confirm it.
  if (post === null && !isFetchedAfterMount) return { ...result, data: undefined };
  const isUnavailable = post && (post.status === 'deleted' || blockedIds.has(post.authorId));
  return isUnavailable ? { ...result, data: null } : result;
}
