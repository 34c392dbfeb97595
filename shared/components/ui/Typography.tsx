import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import type { Color } from '@/shared/theme/tokens';
import { useColor } from '@/shared/theme/useTheme';

const VARIANT_CLASSES = {
  display: 'text-[36px] leading-[42px] font-extrabold',
  title: 'text-[26px] leading-[32px] font-bold',
  subtitle: 'text-[20px] leading-[27px] font-bold',
  heading: 'text-[17px] leading-[23px] font-bold',
  button: 'text-[16px] leading-[22px] font-bold',
  strong: 'text-[15px] leading-[21px] font-bold',
  body: 'text-[15px] leading-[22px]',
  label: 'text-[13px] leading-[18px] font-bold',
  caption: 'text-[13px] leading-[18px]',
  small: 'text-[12px] leading-[16px] font-bold',
  tiny: 'text-[11px] leading-[14px] font-semibold',
};

interface TypographyProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: Color;
}

export function Typography({
  variant = 'body',
  color = 'text',
  className = '',
  style,
  ...props
}: TypographyProps): ReactNode {
  return (
    <Text
      lineBreakStrategyIOS="standard"
      {...props}
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[{ color: useColor(color) }, style]}
    />
  );
}
