import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { createContext, use, useLayoutEffect, useRef, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

const ItemCountContext = createContext({ current: 0 });

/**
 * A FlashList whose `data` can shrink. FlashList throws when a cell's layout event arrives after
 * its index is gone (https://github.com/Shopify/flash-list/issues/2291), so this drops that event.
 */
export function VirtualList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  const itemCount = props.data?.length ?? 0;
  const itemCountRef = useRef(itemCount);
  useLayoutEffect(() => {
    itemCountRef.current = itemCount;
  }, [itemCount]);
  // A list under another screen can measure as empty, and would then load every page.
  const onEndReached = useIsFocused() ? props.onEndReached : undefined;

  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList {...props} onEndReached={onEndReached} CellRendererComponent={Cell} />
    </ItemCountContext>
  );
}

function Cell({ index, onLayout, ...viewProps }: ViewProps & { index: number }): ReactNode {
  const itemCountRef = use(ItemCountContext);
  return (
    <View
      {...viewProps}
      onLayout={(event) => {
        if (index < itemCountRef.current) onLayout?.(event);
      }}
    />
  );
}
