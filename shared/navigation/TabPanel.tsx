import { createContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

/** `false` inside a TabPanel that is not selected. */
export const IsPanelSelected = createContext(true);

/**
 * Fills its parent. It takes `children` only while selected, so it loads nothing before it is first
 * shown or while it is hidden, and it keeps its state.
 */
export function TabPanel({
  isSelected,
  children,
}: PropsWithChildren<{ isSelected: boolean }>): ReactNode {
  const [content, setContent] = useState<ReactNode>(null);
  if (isSelected && content !== children) setContent(children);
  if (content === null) return null;

  // `display: none` would discard the native scroll view, and its offset with it.
  return (
    <View
      aria-hidden={!isSelected}
      className="absolute inset-0"
      style={isSelected ? { zIndex: 1 } : { opacity: 0, pointerEvents: 'none' }}
    >
      <IsPanelSelected value={isSelected}>{content}</IsPanelSelected>
    </View>
  );
}
