import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { useGuardedPress } from './useGuardedPress';

/** A Pressable that dims while pressed and is a button to screen readers by default. */
export function Touchable({ className = '', ...props }: PressableProps): ReactNode {
  const onPress = useGuardedPress(props.onPress);
  return (
    <Pressable
      role="button"
      {...props}
      onPress={onPress}
      className={`active:opacity-70 ${className}`}
    />
  );
}
