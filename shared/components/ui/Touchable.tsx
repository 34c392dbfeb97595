import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { useGuardedPress } from './useGuardedPress';

/** A control either opens a route or calls a function. */
export type PressAction = { href: Href; onPress?: never } | { href?: never; onPress: () => void };

/** A Pressable that dims while pressed and is a button to screen readers by default. */
export function Touchable({
  href,
  className = '',
  ...props
}: PressableProps & { href?: Href }): ReactNode {
  const onPress = useGuardedPress(href ? () => router.navigate(href) : props.onPress);
  return (
    <Pressable
      role="button"
      {...props}
      onPress={onPress}
      className={`active:opacity-70 ${className}`}
    />
  );
}
