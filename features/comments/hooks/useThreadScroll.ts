import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { Keyboard } from 'react-native';
import type { ThreadRow } from '../services/threadRows';

interface ThreadScroll {
  listRef: RefObject<FlashListRef<ThreadRow> | null>;
  /** `null` releases the anchor. */
  setAnchorId: (rowId: string | null) => void;
  /** Scrolls to the end of the row if it is the anchor. Call it once that row has grown. */
  revealRowEnd: (rowId: string) => void;
}

/** Keeps one row, the anchor, in view while rows arrive above it and when the keyboard opens. */
export function useThreadScroll(rows: ThreadRow[], linkedRowId: string | null): ThreadScroll {
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const [anchorId, setAnchorId] = useState(linkedRowId);

  // A notification about the open post changes `linkedRowId` without remounting the thread.
  const [previousLinkedRowId, setPreviousLinkedRowId] = useState(linkedRowId);
  if (linkedRowId !== previousLinkedRowId) {
    setPreviousLinkedRowId(linkedRowId);
    setAnchorId(linkedRowId);
  }

  const index = rows.findIndex((row) => row.id === anchorId);

  useEffect(() => {
    if (index === -1) return;
    function scrollToAnchor(): void {
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
    }
    scrollToAnchor();
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToAnchor);
    return () => subscription.remove();
  }, [index]);

  function revealRowEnd(rowId: string): void {
    if (rowId !== anchorId) return;
    void listRef.current?.scrollToIndex({ index, viewPosition: 1, animated: true });
  }

  return { listRef, setAnchorId, revealRowEnd };
}
