import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WELCOME, WELCOME_SKY_COLOR } from '@/domain/illustrations/welcome';
import { IllustrationImage } from '@/shared/components/illustrations/IllustrationImage';

/** The height from the mountain's peak to the bottom edge, as a fraction of the width. */
const MIN_HEIGHT_RATIO = 0.72;

/** Takes the free height: a short screen crops the sky, and a tall one extends it. */
export function WelcomePicture(): ReactNode {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View
      className="overflow-hidden"
      style={{
        flexGrow: 3,
        minHeight: insets.top + width * MIN_HEIGHT_RATIO,
        backgroundColor: WELCOME_SKY_COLOR,
      }}
    >
      {/* The sky is light in both schemes. */}
      {isFocused && <StatusBar style="dark" />}
      <View className="absolute bottom-0">
        <IllustrationImage illustration={WELCOME} width={width} />
      </View>
    </View>
  );
}
