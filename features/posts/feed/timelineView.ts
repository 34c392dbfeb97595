import { router } from 'expo-router';
import { createStore } from 'zustand';
import type { Category } from '@/domain/posts/categories';
import { defineAccountValue, type Account } from '@/shared/account/account';

interface TimelineView {
  category: Category | null;
  /** Each increment scrolls the list and the category filter back to their start. */
  resetCount: number;
}

export const getTimelineView = defineAccountValue(() =>
  createStore<TimelineView>(() => ({ category: null, resetCount: 0 })),
);

/** Closes the stacked screens and shows the top of the unfiltered timeline, from any tab. */
export function openTimelineTop(account: Account): void {
  getTimelineView(account).setState(({ resetCount }) => ({
    category: null,
    resetCount: resetCount + 1,
  }));
  router.dismissTo('/');
}
