import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION_DURATION_MS, type Color } from '@/shared/theme/tokens';
import { useColor } from '@/shared/theme/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  color?: Color;
  trackColor?: Color;
}

export function ProgressBar({
  fraction,
  label,
  color = 'primary',
  trackColor = 'surface-muted',
}: ProgressBarProps): ReactNode {
  const percent = Math.min(1, fraction) * 100;
  const animatedPercent = useSharedValue(0);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` }));

  useEffect(() => {
    animatedPercent.set(withTiming(percent, { duration: MOTION_DURATION_MS }));
  }, [animatedPercent, percent]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      className="h-2 overflow-hidden rounded-full"
      style={{ backgroundColor: useColor(trackColor) }}
    >
      <Animated.View
        style={[{ height: '100%', borderRadius: 4, backgroundColor: useColor(color) }, widthStyle]}
      />
    </View>
  );
}
