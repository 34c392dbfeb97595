import { useState, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomBar } from './BottomBar';

// Leaves room for a field's counter and error below the caret.
const CARET_CLEARANCE = 64;

interface PageBodyProps extends PropsWithChildren {
  /** A bar at the bottom edge that stays above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A screen's scrolling content with the standard gutter. It keeps the focused input in view. */
export function PageBody({ footer, scrollRef, children }: PageBodyProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
      >
        <View
          className="gap-3 px-4 pt-1"
          style={{ paddingBottom: footer ? footerHeight : insets.bottom + 24 }}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <BottomBar onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
            {footer}
          </BottomBar>
        </KeyboardStickyView>
      )}
    </>
  );
}
