import { router } from 'expo-router';
import { createStore } from 'zustand';
import type { Category } from '@/domain/posts/categories';
import { defineAccountValue, type Account } from '@/shared/account/account';

export const TIMELINE_TABS = ['japan', 'local', 'events'] as const;
export type TimelineTab = (typeof TIMELINE_TABS)[number];

interface TimelineView {
  tab: TimelineTab;
  category: Category | null;
  /** Each increment scrolls the list and the category filter back to their start. */
  resetCount: number;
}

export const getTimelineView = defineAccountValue(() =>
  createStore<TimelineView>(() => ({ tab: 'japan', category: null, resetCount: 0 })),
);

/** Closes the stacked screens and shows the top of the unfiltered timeline, from any tab. */
export function openTimelineTop(account: Account): void {
  getTimelineView(account).setState(({ resetCount }) => ({
    tab: 'japan',
    category: null,
    resetCount: resetCount + 1,
  }));
  router.dismissTo('/');
}
