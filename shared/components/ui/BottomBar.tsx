import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_BAR_FONT_SCALE } from '@/shared/theme/tokens';
import { FontScaleLimit } from './FontScaleLimit';

/** A bar of controls at a screen's bottom edge, clear of the home indicator. */
export function BottomBar({ className = '', ...props }: Omit<ViewProps, 'style'>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <FontScaleLimit value={MAX_BAR_FONT_SCALE}>
      <View
        {...props}
        className={`gap-2 border-t border-border bg-surface px-4 pt-3 ${className}`}
        style={{ paddingBottom: insets.bottom + 12 }}
      />
    </FontScaleLimit>
  );
}
