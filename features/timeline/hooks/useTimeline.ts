import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Category } from '@/domain/posts/categories';
import { expireLikes } from '@/features/posts/likes/likeStore';
import { expireUsers } from '@/features/users/services/userCache';
import { useAccount } from '@/shared/account/account';
import { createTimelineStore, type Timeline } from '../services/timelineStore';
import { useUnblockedTimeline } from './useUnblockedTimeline';

/** `category` is read once: the caller is keyed by it, which also resets its scroll position. */
export function useTimeline(category: Category | null): Timeline {
  const account = useAccount();
  const [store] = useState(() => createTimelineStore(account, category));

  useEffect(() => {
    const { startListening, stopListening } = store.getState();
    startListening();
    return stopListening;
  }, [store]);

  function refreshPosts(): void {
    expireUsers(account);
    expireLikes(account);
    store.getState().refreshPosts();
  }

  return { ...useUnblockedTimeline(useStore(store)), refreshPosts };
}
