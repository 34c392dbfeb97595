import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  FadeInDown,
  FadeOut,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { HANAMARU } from '@/domain/illustrations/marks';
import { useAccount } from '@/shared/account/account';
import { IllustrationImage } from '@/shared/components/illustrations/IllustrationImage';
import { FontScaleLimit } from '@/shared/components/ui/FontScaleLimit';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { useToastStore } from '@/shared/components/ui/toastStore';
import { FLOATING_SHADOW, MAX_BAR_FONT_SCALE, MOTION_DURATION_MS } from '@/shared/theme/tokens';
import { useIsNarrow } from '@/shared/theme/useIsNarrow';
import { formatAward, getAwardStore, type Award } from './showPointsToast';

const TOAST_DURATION_MS = 4_500;
const TAB_BAR_CLEARANCE = 74;

const START_DELAY_MS = 150;

/** The thank-you card after a post. Touches pass through it. `children` are its footer. */
export function PointsToastHost({ children }: PropsWithChildren): ReactNode {
  const store = getAwardStore(useAccount());
  const { award, isToastVisible } = useStore(store);
  const hasNewerToast = useToastStore((state) => state.toast !== null);
  const bottom = useSafeAreaInsets().bottom + TAB_BAR_CLEARANCE;

  useEffect(() => {
    if (!award) return;
    const timeout = setTimeout(() => store.setState({ isToastVisible: false }), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [store, award]);

  if (!award || !isToastVisible || hasNewerToast) return null;
  return (
    <Animated.View
      entering={FadeInDown.duration(MOTION_DURATION_MS)}
      exiting={FadeOut.duration(MOTION_DURATION_MS)}
      style={{ position: 'absolute', left: 16, right: 16, bottom, pointerEvents: 'none' }}
    >
      <View
        testID="points-toast"
        className="gap-3 rounded-card border border-petal bg-surface p-4"
        style={FLOATING_SHADOW}
      >
        <FontScaleLimit value={MAX_BAR_FONT_SCALE}>
          <AwardSummary key={award.postId} award={award} />
          {children}
        </FontScaleLimit>
      </View>
    </Animated.View>
  );
}

function AwardSummary({ award }: { award: Award }): ReactNode {
  const isNarrow = useIsNarrow();
  const { title, thanks, note } = formatAward(award);

  return (
    <>
      <View className="flex-row items-center gap-3">
        <HanamaruStamp size={isNarrow ? 60 : 86} />
        <View className="flex-1 gap-0.5">
          <PhraseText
            role={note ? undefined : 'alert'}
            variant={note ? 'subtitle' : 'title'}
            color="primary"
          >
            {title}
          </PhraseText>
          <PhraseText variant="strong">{thanks}</PhraseText>
        </View>
      </View>
      {note !== null && (
        <PhraseText role="alert" variant="caption">
          {note}
        </PhraseText>
      )}
    </>
  );
}

/** Scales the hanamaru down onto its parent, with a haptic at the end of the animation. */
function HanamaruStamp({ size }: { size: number }): ReactNode {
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
