import { KaushanScript_400Regular } from '@expo-google-fonts/kaushan-script/400Regular';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import type { Color } from '@/shared/theme/tokens';
import { useColor } from '@/shared/theme/useTheme';

export const WORDMARK_FONT = { KaushanScript: KaushanScript_400Regular };

export function Wordmark({ size, color = 'primary' }: { size: number; color?: Color }): ReactNode {
  return (
    <Text
      role="heading"
      allowFontScaling={false}
      // The padding stops the slanted last letter from being clipped.
      className="pr-1.5"
      style={{
        color: useColor(color),
        fontFamily: 'KaushanScript',
        fontSize: size,
        lineHeight: size * 1.4,
      }}
    >
      Ichizen
    </Text>
  );
}
