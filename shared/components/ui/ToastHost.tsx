import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DARK_COLORS, FLOATING_SHADOW, MOTION_DURATION_MS } from '@/shared/theme/tokens';
import { Icon } from './Icon';
import { PhraseText } from './PhraseText';
import { hideToast, useToastStore } from './toastStore';

const TOAST_DURATION_MS = 4_500;
const BOTTOM_BAR_CLEARANCE = 88;

// A toast is dark in both schemes.
const ICONS = {
  success: { name: 'checkmark-circle', color: DARK_COLORS.success },
  info: { name: 'information-circle', color: DARK_COLORS.secondary },
  error: { name: 'alert-circle', color: DARK_COLORS.danger },
} as const;

export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const bottom = useSafeAreaInsets().bottom + BOTTOM_BAR_CLEARANCE;

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <KeyboardStickyView
      style={{ position: 'absolute', left: 16, right: 16, bottom, pointerEvents: 'none' }}
    >
      {toast && (
        <Animated.View
          entering={FadeInDown.duration(MOTION_DURATION_MS)}
          exiting={FadeOut.duration(MOTION_DURATION_MS)}
        >
          <View
            className="max-w-full flex-row items-center gap-2 self-center rounded-card border border-white/15 px-4 py-3"
            style={[FLOATING_SHADOW, { backgroundColor: DARK_COLORS.border }]}
          >
            <Icon {...ICONS[toast.kind]} />
            <PhraseText role="alert" variant="strong" color="on-media" className="shrink">
              {toast.message}
            </PhraseText>
          </View>
        </Animated.View>
      )}
    </KeyboardStickyView>
  );
}
