import { useEffect, useState } from 'react';
import {
  useAnimatedReaction,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const COUNT_DURATION_MS = 350;

/** Returns an integer that counts to `target`, starting `delayMs` after each change. */
export function useAnimatedCount(target: number, delayMs: number): number {
  const [count, setCount] = useState(target);
  const animatedValue = useSharedValue(target);

  useEffect(() => {
    animatedValue.set(withDelay(delayMs, withTiming(target, { duration: COUNT_DURATION_MS })));
  }, [animatedValue, target, delayMs]);

  useAnimatedReaction(
    () => Math.round(animatedValue.get()),
    (value) => scheduleOnRN(setCount, value),
  );
  return count;
}
