import { useEffect, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';
import { LIGHT_COLORS } from '@/shared/theme/tokens';

const PETAL_PATH = 'M20 40C8 32 2 23 4 13C6 3 15 -1 20 8C25 -1 34 3 36 13C38 23 32 32 20 40Z';
const PETAL_COLORS = [LIGHT_COLORS.petal, LIGHT_COLORS.highlight, LIGHT_COLORS['primary-soft']];
const PETAL_COUNT = 16;
const FALL_DURATION_MS = 9_000;
const SWAY_AMPLITUDE = 18;
const OFFSCREEN_MARGIN = 32;
// Multiples of an irrational number, modulo 1, spread evenly without forming rows.
const HORIZONTAL_STEP = (Math.sqrt(5) - 1) / 2;

/** Fills its parent. Under reduced motion the petals stay at their initial positions. */
export function FallingPetals(): ReactNode {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withRepeat(withTiming(1, { duration: FALL_DURATION_MS, easing: Easing.linear }), -1),
    );
  }, [progress]);

  return (
    <View aria-hidden className="absolute inset-0 overflow-hidden">
      {Array.from({ length: PETAL_COUNT }, (_, index) => (
        <Petal key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

function Petal({ index, progress }: { index: number; progress: SharedValue<number> }): ReactNode {
  const { width, height } = useWindowDimensions();
  const size = 16 + (index % 4) * 4;
  const left = ((index * HORIZONTAL_STEP) % 1) * (width - size);
  // Petals fade out above the text, which starts near the middle of the window.
  const fallDistance = height * 0.6;

  const animatedStyle = useAnimatedStyle(() => {
    const phase = (progress.get() + index / PETAL_COUNT) % 1;
    const sway = Math.sin(phase * 3 * Math.PI + index);
    return {
      opacity: Math.min(1, (1 - phase) * 5),
      transform: [
        { translateX: sway * SWAY_AMPLITUDE },
        { translateY: phase * fallDistance - OFFSCREEN_MARGIN },
        { rotate: `${sway * 50}deg` },
      ],
    };
  });

  return (
    <Animated.View style={[{ position: 'absolute', top: 0, left }, animatedStyle]}>
      <Svg width={size} height={size} viewBox="0 0 40 40">
        <Path d={PETAL_PATH} fill={PETAL_COLORS[index % PETAL_COLORS.length]} />
      </Svg>
    </Animated.View>
  );
}
