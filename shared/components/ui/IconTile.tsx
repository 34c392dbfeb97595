import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorPair, Tone } from '@/shared/theme/tokens';
import { useColorPair } from '@/shared/theme/useTheme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone | ColorPair;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 32 }: IconTileProps): ReactNode {
  const { foreground, background } = useColorPair(tone);
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor: background }}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={foreground} />
    </View>
  );
}
