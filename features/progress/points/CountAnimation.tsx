import { useEffect, type ReactNode } from 'react';
import {
  useAnimatedReaction,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DURATION_MS = 350;

interface CountAnimationProps {
  initialCount: number;
  target: number;
  /** Precedes the animation, and starts again with each new `target`. */
  delayMs: number;
  onChange: (count: number) => void;
}

/** Calls `onChange` with integers from `initialCount` to `target`. */
export function CountAnimation({
  initialCount,
  target,
  delayMs,
  onChange,
}: CountAnimationProps): ReactNode {
  const animatedValue = useSharedValue(initialCount);

  useEffect(() => {
    animatedValue.set(withDelay(delayMs, withTiming(target, { duration: DURATION_MS })));
  }, [animatedValue, target, delayMs]);

  useAnimatedReaction(
    () => Math.round(animatedValue.get()),
    (value) => scheduleOnRN(onChange, value),
  );

  return null;
}
