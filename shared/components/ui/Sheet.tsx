import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Overlay, type OverlayProps } from './Overlay';
import { PhraseText } from './PhraseText';
import { SheetBody } from './SheetBody';
import { UnknownOutcomeNotice } from './UnknownOutcomeNotice';
import { useCloseGuard } from './useCloseGuard';

const CLOSE_DRAG_DISTANCE = 70;

interface SheetProps extends OverlayProps {
  title?: string;
  /** Keeps the sheet open while its action runs. */
  isBusy?: boolean;
}

/** A bottom sheet that scrolls when it is too tall, and closes when its handle is dragged down. */
export function Sheet({ title, isBusy, children, ...overlayProps }: SheetProps): ReactNode {
  const { onClose } = useCloseGuard({ isBusy, onClose: overlayProps.onClose });

  return (
    <Overlay {...overlayProps} onClose={onClose} placement="bottom">
      <SheetPanel title={title} onClose={onClose}>
        {children}
        {isBusy && <UnknownOutcomeNotice />}
      </SheetPanel>
    </Overlay>
  );
}

function SheetPanel({
  title,
  onClose,
  children,
}: Pick<SheetProps, 'title' | 'onClose' | 'children'>): ReactNode {
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragOffset.set(withTiming(0));
      if (translationY > CLOSE_DRAG_DISTANCE) onClose();
    });

  return (
    <GestureHandlerRootView style={{ flexShrink: 1 }}>
      <Animated.View style={[{ flexShrink: 1 }, dragStyle]}>
        <View className="shrink rounded-t-sheet bg-surface">
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} className="items-center gap-3 px-4 pb-3 pt-2.5">
              <View className="h-[5px] w-10 rounded-full bg-border" />
              {title !== undefined && (
                <PhraseText role="heading" variant="subtitle" className="text-center">
                  {title}
                </PhraseText>
              )}
            </View>
          </GestureDetector>
          <SheetBody>{children}</SheetBody>
        </View>
      </Animated.View>
    </GestureHandlerRootView>
  );
}
