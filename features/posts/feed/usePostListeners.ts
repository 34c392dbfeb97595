import type { FlashListProps } from '@shopify/flash-list';
import { useState } from 'react';
import { useAccount } from '@/shared/account/account';
import { useIsScreenActive } from '@/shared/navigation/useIsScreenActive';
import { useListeners } from '@/shared/query/useLiveQuery';
import { buildLivePostQuery } from '../services/postRepository';

// A row that only scrolls past costs no read.
const VIEWABILITY_CONFIG = { minimumViewTime: 800, itemVisiblePercentThreshold: 25 };

type ViewabilityProps = Pick<
  FlashListProps<unknown>,
  'viewabilityConfig' | 'onViewableItemsChanged'
>;

/**
 * Keeps the posts that rest on screen current. `rowPostIds` has one element for each row of the
 * list, `null` for a row without a post. Returns props for the list.
 */
export function usePostListeners(rowPostIds: (string | null)[]): ViewabilityProps {
  const account = useAccount();
  const isActive = useIsScreenActive();
  // FlashList reports changed indexes only, not another item at the same index.
  const [indexes, setIndexes] = useState<number[]>([]);

  const postIds = isActive ? indexes.flatMap((index) => rowPostIds[index] ?? []) : [];
  useListeners(postIds.map((postId) => buildLivePostQuery(account, postId)));

  return {
    viewabilityConfig: VIEWABILITY_CONFIG,
    onViewableItemsChanged: ({ viewableItems }) =>
      setIndexes(viewableItems.flatMap(({ index }) => index ?? [])),
  };
}
