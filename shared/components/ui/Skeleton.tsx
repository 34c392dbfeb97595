import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTranslation } from '@/shared/i18n/useTranslation';

const PULSE_DURATION_MS = 800;

/** Pulses its children, which are SkeletonBlocks in the shape of the content that is loading. */
export function Skeleton({
  children,
  className,
}: PropsWithChildren<{ className?: string }>): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.6, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('ui.loading')} style={pulseStyle}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

export function SkeletonBlock({ className }: { className: string }): ReactNode {
  return <View className={`bg-surface-muted ${className}`} />;
}
