import { useId, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_DISTANCE = 24;
const MAX_TAP_DURATION_MS = 500;

type PressHandler = (event: GestureResponderEvent) => void;

interface Tap {
  controlId: string;
  pageX: number;
  pageY: number;
  timeStamp: number;
}

let previousTap: Tap | undefined;

/**
 * Returns `onPress` without the second tap of a double tap that began on another control, which
 * this one has replaced under the finger. Repeated taps on one control all count.
 */
export function useGuardedPress(onPress?: PressHandler | null): PressHandler | undefined {
  const controlId = useId();
  if (!onPress) return undefined;
  return (event) => {
    if (registerTap(controlId, event)) onPress(event);
  };
}

interface TouchGuard {
  onTouchStart: PressHandler;
  /** Tells whether the current touch is the second tap of a double tap on another control. */
  isAccidental: () => boolean;
}

/** The same guard for a native control, whose change and focus events have no position. */
export function useTouchGuard(): TouchGuard {
  const controlId = useId();
  const accidentalUntilMs = useRef(0);
  return {
    onTouchStart(event) {
      accidentalUntilMs.current = registerTap(controlId, event)
        ? 0
        : Date.now() + MAX_TAP_DURATION_MS;
    },
    isAccidental: () => Date.now() < accidentalUntilMs.current,
  };
}

/** Returns whether the tap is deliberate. */
function registerTap(controlId: string, event?: GestureResponderEvent): boolean {
  // A screen reader or a keyboard activates a control without a position.
  if (!event?.nativeEvent.pageY) return true;

  const { pageX, pageY, timestamp } = event.nativeEvent;
  // The native time is preferred, because the first tap's render delays the second tap's handler.
  const tap = { controlId, pageX, pageY, timeStamp: timestamp || event.timeStamp };
  if (previousTap && isCrossControlDoubleTap(previousTap, tap)) return false;
  previousTap = tap;
  return true;
}

function isCrossControlDoubleTap(first: Tap, second: Tap): boolean {
  return (
    first.controlId !== second.controlId &&
    Math.abs(second.timeStamp - first.timeStamp) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) < DOUBLE_TAP_DISTANCE
  );
}
