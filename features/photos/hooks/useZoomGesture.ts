import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { applyPan, applyZoom, type ZoomLayout } from '../services/zoomTransform';

const DOUBLE_TAP_SCALE = 2.5;
const DRAG_THRESHOLD = 12;
const DISMISS_DISTANCE = 110;

export interface ZoomControls {
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onDismiss: () => void;
}

/** A pinch or double tap zooms. A drag pans a zoomed photo; otherwise a vertical one dismisses. */
export function useZoomGesture(
  layout: ZoomLayout,
  { isZoomed, onZoomChange, onDismiss }: ZoomControls,
): { gesture: ComposedGesture; zoomStyle: AnimatedStyle<ViewStyle> } {
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });
  const dismissOffset = useSharedValue(0);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const zoom = { factor: scaleChange, focus: { x: focalX, y: focalY } };
      transform.set(applyZoom(transform.get(), zoom, layout));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, transform.get().scale > 1));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(DRAG_THRESHOLD * 2)
    .onStart(({ x, y }) => {
      const zoom = { factor: isZoomed ? 0 : DOUBLE_TAP_SCALE, focus: { x, y } };
      transform.set(withTiming({ ...applyZoom(transform.get(), zoom, layout) }));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      transform.set(applyPan(transform.get(), { x: changeX, y: changeY }, layout));
    });

  const dismissal = Gesture.Pan()
    .enabled(!isZoomed)
    .maxPointers(1)
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onChange(({ translationY }) => dismissOffset.set(translationY))
    .onEnd(({ translationY }, isSuccess) => {
      if (isSuccess && Math.abs(translationY) > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      } else {
        dismissOffset.set(withTiming(0));
      }
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y + dismissOffset.get() }, { scale }] };
  });

  return { gesture: Gesture.Simultaneous(pinch, doubleTap, pan, dismissal), zoomStyle };
}
