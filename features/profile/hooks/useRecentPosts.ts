import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Post } from '@/domain/posts/post';
import { cachePosts, getPostCache } from '@/features/posts/services/postCache';
import { useAccount } from '@/shared/account/account';
import { usePagedQuery, type PagedItems } from '@/shared/firebase/usePagedQuery';
import { useRefetchOnFocus } from '@/shared/network/useRefetchOnFocus';
import { profileKeys } from '../queryKeys';
import { fetchRecentPosts } from '../services/profileRepository';

/** `postCount` is the user's live total. A change refetches immediately, so the two never disagree. */
export function useRecentPosts(userId: string, postCount: number | undefined): PagedItems<Post> {
  const account = useAccount();
  const previousCountRef = useRef(postCount);
  const posts = usePagedQuery(profileKeys.posts(userId), async (cursor) => {
    const page = await fetchRecentPosts(account.firebase, userId, cursor);
    cachePosts(account, page.items);
    return page;
  });
  useRefetchOnFocus(profileKeys.allPosts, userId);

  useEffect(() => {
    if (previousCountRef.current !== undefined) {
      void account.queryClient.invalidateQueries({ queryKey: profileKeys.posts(userId) });
    }
    previousCountRef.current = postCount;
  }, [account, userId, postCount]);

  // The cache holds edits that are newer than the fetched pages.
  const items = useStore(
    getPostCache(account),
    useShallow((cache) => posts.items?.map((post) => cache[post.id] ?? post)),
  );
  return { ...posts, items };
}
