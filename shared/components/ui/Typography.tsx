import { use, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { limitCombiningMarks } from '@/domain/text/userText';
import type { Color } from '@/shared/theme/tokens';
import { useColor } from '@/shared/theme/useTheme';
import { FontScaleLimit } from './FontScaleLimit';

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

type Variant = keyof typeof VARIANT_CLASSES;

// As in the system's own text styles, large text grows less than body text does.
const MAX_VARIANT_SCALES: Partial<Record<Variant, number>> = {
  display: 1.3,
  title: 1.5,
  subtitle: 1.7,
  heading: 1.85,
};

interface TypographyProps extends TextProps {
  variant?: Variant;
  /** Defaults to `text-muted` for a caption, and to `text` otherwise. */
  color?: Color;
}

export function Typography({
  variant = 'body',
  color = variant === 'caption' ? 'text-muted' : 'text',
  className = '',
  style,
  children,
  ...props
}: TypographyProps): ReactNode {
  const maxScale = Math.min(use(FontScaleLimit), MAX_VARIANT_SCALES[variant] ?? Infinity);

  return (
    <Text
      lineBreakStrategyIOS="standard"
      maxFontSizeMultiplier={maxScale}
      {...props}
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[{ color: useColor(color) }, style]}
    >
      {typeof children === 'string' ? limitCombiningMarks(children) : children}
    </Text>
  );
}
