import { useEffect, useRef } from 'react';
import { getFeedKey } from '@/features/posts/feed/feedRepository';
import { usePostFeed, type PostFeed } from '@/features/posts/feed/usePostFeed';
import { useAccount } from '@/shared/account/account';

/** `postCount` is the author's live total. A change refetches the feed, so the two never disagree. */
export function useRecentPosts(authorId: string, postCount: number | undefined): PostFeed {
  const { queryClient } = useAccount();
  const previousCountRef = useRef(postCount);

  useEffect(() => {
    if (previousCountRef.current !== undefined && previousCountRef.current !== postCount) {
      void queryClient.invalidateQueries({ queryKey: getFeedKey({ scope: 'author', authorId }) });
    }
    previousCountRef.current = postCount;
  }, [queryClient, authorId, postCount]);

  return usePostFeed({ scope: 'author', authorId });
}
