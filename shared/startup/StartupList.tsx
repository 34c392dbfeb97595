import { Fragment, use, useState, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { VirtualList } from '@/shared/components/ui/VirtualList';
import { IsFirstFrame } from './IsFirstFrame';

const STATIC_ROW_COUNT = 2;

/**
 * The VirtualList of the first screen. FlashList is invisible until it has measured a viewport of
 * rows, so it mounts in the second frame, and static rows show until it has committed its layout.
 */
export function StartupList<Item>(props: ComponentProps<typeof VirtualList<Item>>): ReactNode {
  const isFirstFrame = use(IsFirstFrame);
  const [hasStaticRows, setHasStaticRows] = useState(isFirstFrame);

  return (
    <View className="flex-1">
      {hasStaticRows && (
        <View className="absolute inset-x-0 top-0">
          {/* These rows unmount with the second frame, so they load no image in it. */}
          <IsFirstFrame value>
            {props.data?.slice(0, STATIC_ROW_COUNT).map((item, index) => (
              <Fragment key={index}>{props.renderItem?.({ item, index, target: 'Cell' })}</Fragment>
            ))}
          </IsFirstFrame>
        </View>
      )}
      {!isFirstFrame && (
        <VirtualList {...props} onCommitLayoutEffect={() => setHasStaticRows(false)} />
      )}
    </View>
  );
}
