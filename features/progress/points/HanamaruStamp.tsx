import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, type ReactNode } from 'react';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { HANAMARU } from '@/domain/illustrations/marks';
import { IllustrationImage } from '@/shared/components/illustrations/IllustrationImage';
import { MOTION_DURATION_MS } from '@/shared/theme/tokens';

const START_DELAY_MS = 150;

/** Scales the hanamaru down onto its parent, with a haptic at the end of the animation. */
export function HanamaruStamp({ size }: { size: number }): ReactNode {
  const progress = useSharedValue(0);

  useEffect(() => {
    const timing = { duration: MOTION_DURATION_MS, easing: Easing.in(Easing.quad) };
    progress.set(withDelay(START_DELAY_MS, withTiming(1, timing)));
    const timeout = setTimeout(
      () => void impactAsync(ImpactFeedbackStyle.Heavy),
      START_DELAY_MS + MOTION_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { scale: interpolate(progress.get(), [0, 1], [2, 1]) },
      { rotate: `${interpolate(progress.get(), [0, 1], [-30, 0])}deg` },
    ],
  }));

  return (
    <Animated.View style={animatedStyle}>
      <IllustrationImage illustration={HANAMARU} width={size} />
    </Animated.View>
  );
}
