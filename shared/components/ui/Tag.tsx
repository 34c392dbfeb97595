import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorPair, Tone } from '@/shared/theme/tokens';
import { useColorPair } from '@/shared/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface TagProps {
  label: string;
  tone: Tone | ColorPair;
  icon?: IconName;
  /** A picture in the position of `icon`. */
  symbol?: ReactNode;
  accessibilityLabel?: string;
}

/** A small read-only label, such as a category or a status. */
export function Tag({ label, tone, icon, symbol, accessibilityLabel }: TagProps): ReactNode {
  const { foreground, background } = useColorPair(tone);
  return (
    <View
      className="shrink flex-row items-center gap-1 rounded-full px-2.5 py-[5px]"
      style={{ backgroundColor: background }}
    >
      {symbol}
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Typography
        variant="small"
        color={foreground}
        aria-label={accessibilityLabel}
        className="shrink"
      >
        {label}
      </Typography>
    </View>
  );
}
