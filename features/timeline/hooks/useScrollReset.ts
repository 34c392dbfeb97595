import type { FlashListRef } from '@shopify/flash-list';
import { useFocusEffect, useScrollToTop } from 'expo-router';
import { useCallback, useRef, type RefObject } from 'react';

/** Scrolls to the top on a press of the active tab, and on focus after `resetCount` changes. */
export function useScrollReset<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  resetCount: number,
): void {
  const handledCount = useRef(resetCount);
  useScrollToTop(listRef);

  useFocusEffect(
    useCallback(() => {
      if (handledCount.current !== resetCount) listRef.current?.scrollToTop({ animated: false });
      handledCount.current = resetCount;
    }, [listRef, resetCount]),
  );
}
