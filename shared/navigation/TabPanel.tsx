import { createContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

/** `false` inside a TabPanel that is not selected. */
export const IsPanelSelected = createContext(true);

/** Fills its parent. It mounts when it is first selected, and keeps its state from then on. */
export function TabPanel({
  isSelected,
  children,
}: PropsWithChildren<{ isSelected: boolean }>): ReactNode {
  const [isMounted, setIsMounted] = useState(isSelected);
  if (isSelected && !isMounted) setIsMounted(true);
  if (!isMounted) return null;

  // `display: none` would discard the native scroll view, and its offset with it.
  return (
    <View
      aria-hidden={!isSelected}
      className="absolute inset-0"
      style={isSelected ? { zIndex: 1 } : { opacity: 0, pointerEvents: 'none' }}
    >
      <IsPanelSelected value={isSelected}>{children}</IsPanelSelected>
    </View>
  );
}
