import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { goBack } from '@/shared/navigation/goBack';
import { HEADER_GRADIENT, MAX_BAR_FONT_SCALE } from '@/shared/theme/tokens';
import { HeaderButton } from './HeaderButton';

export const PROFILE_BAR_HEIGHT = 56;
const FADE_DURATION_MS = 150;

interface ProfileBarProps extends PropsWithChildren {
  title: string;
  hasBackButton: boolean;
  /** Shows the background and `title`. */
  isScrolled: boolean;
}

/** The fixed bar over a profile. `children` are its trailing buttons. */
export function ProfileBar(props: ProfileBarProps): ReactNode {
  const { title, hasBackButton, isScrolled, children } = props;
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();

  return (
    <View
      className="absolute inset-x-0 top-0 z-10 flex-row items-center gap-3 px-4"
      style={{ height: top + PROFILE_BAR_HEIGHT, paddingTop: top }}
    >
      {isScrolled && (
        <Animated.View
          entering={FadeIn.duration(FADE_DURATION_MS)}
          exiting={FadeOut.duration(FADE_DURATION_MS)}
          style={[StyleSheet.absoluteFill, { backgroundColor: HEADER_GRADIENT[0] }]}
        />
      )}
      {hasBackButton && <HeaderButton icon="chevron-back" label={t('ui.back')} onPress={goBack} />}
      <View className="flex-1">
        {isScrolled && (
          <Typography
            variant="heading"
            color="on-media"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </Typography>
        )}
      </View>
      {children}
    </View>
  );
}
