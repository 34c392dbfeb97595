import type { ComponentProps, ReactNode } from 'react';
import { Typography } from '@/shared/components/ui/Typography';
import { LIGHT_COLORS, type ColorToken } from '@/shared/theme/tokens';

interface CardTextProps extends Omit<ComponentProps<typeof Typography>, 'color'> {
  color?: ColorToken;
}

/** Text on a share card. The image is the same at any font scale and in either colour scheme. */
export function CardText({ color = 'on-media', ...props }: CardTextProps): ReactNode {
  return (
    <Typography numberOfLines={1} {...props} color={LIGHT_COLORS[color]} allowFontScaling={false} />
  );
}
