import { useEffect, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '@/shared/components/ui/Icon';
import { Typography } from '@/shared/components/ui/Typography';
import { FLOATING_SHADOW } from '@/shared/theme/tokens';

const STEP_DURATION_MS = 350;
export const AWARD_ANIMATION_DURATION_MS = 2 * STEP_DURATION_MS;

/** Grows "+N" in the middle of the screen (step 0 to 1), then moves it into its parent (1 to 2). */
export function AwardAnimation({ points }: { points: number }): ReactNode {
  const { width, height } = useWindowDimensions();
  const step = useSharedValue(0);

  useEffect(() => {
    const timing = { duration: STEP_DURATION_MS };
    step.set(withSequence(withTiming(1, timing), withTiming(2, timing)));
  }, [step]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(step.get(), [0, 0.5, 1.9, 2], [0, 1, 1, 0]),
    transform: [
      { translateX: interpolate(step.get(), [0, 1, 2], [-width / 4, -width / 4, 0]) },
      { translateY: interpolate(step.get(), [0, 1, 2], [height * 0.4, height * 0.35, 0]) },
      { scale: interpolate(step.get(), [0, 1, 2], [0.6, 1.8, 0.7]) },
    ],
  }));

  return (
    <Animated.View
      aria-hidden
      style={[{ position: 'absolute', pointerEvents: 'none' }, animatedStyle]}
    >
      <View
        className="flex-row items-center gap-1 rounded-full bg-points-soft px-2.5 py-1.5"
        style={FLOATING_SHADOW}
      >
        <Icon name="sparkles" size={15} color="points" />
        <Typography variant="strong" color="points" numberOfLines={1}>{`+${points}`}</Typography>
      </View>
    </Animated.View>
  );
}
