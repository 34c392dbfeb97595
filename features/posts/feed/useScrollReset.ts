import type { FlashListRef } from '@shopify/flash-list';
import { useFocusEffect, useScrollToTop } from 'expo-router';
import { use, useCallback, useRef, type RefObject } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/shared/account/account';
import { IsPanelSelected } from '@/shared/navigation/TabPanel';
import { getTimelineView } from './timelineView';

const EMPTY_REF = { current: null };

/** Scrolls to the top on a press of the active tab, and on focus after openTimelineTop. */
export function useScrollReset<Item>(listRef: RefObject<FlashListRef<Item> | null>): void {
  const resetCount = useStore(getTimelineView(useAccount()), (view) => view.resetCount);
  const handledCount = useRef(resetCount);
  useScrollToTop(use(IsPanelSelected) ? listRef : EMPTY_REF);

  useFocusEffect(
    useCallback(() => {
      if (handledCount.current !== resetCount) listRef.current?.scrollToTop({ animated: false });
      handledCount.current = resetCount;
    }, [listRef, resetCount]),
  );
}
