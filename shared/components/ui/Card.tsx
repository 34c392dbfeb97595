import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { CARD_SHADOW } from '@/shared/theme/tokens';

export function Card({ className = '', ...props }: Omit<ViewProps, 'style'>): ReactNode {
  return (
    <View
      {...props}
      className={`overflow-hidden rounded-card border border-border bg-surface ${className}`}
      style={CARD_SHADOW}
    />
  );
}
