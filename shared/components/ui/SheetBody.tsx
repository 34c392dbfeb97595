import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const LABEL_CLEARANCE = 36;

/** A sheet's scrolling content. The keyboard shortens it, so it then scrolls to the focused input. */
export function SheetBody({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: top - LABEL_CLEARANCE }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
      <View ref={contentRef} className="gap-3 px-4" style={{ paddingBottom: insets.bottom + 16 }}>
        {children}
      </View>
    </ScrollView>
  );
}
