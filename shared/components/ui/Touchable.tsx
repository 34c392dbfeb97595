import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** A Pressable that dims while pressed and is a button to screen readers by default. */
export function Touchable({ className = '', ...props }: PressableProps): ReactNode {
  return <Pressable role="button" {...props} className={`active:opacity-70 ${className}`} />;
}
