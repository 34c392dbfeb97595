import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '@/shared/theme/tokens';
import { FontScaleLimit } from './FontScaleLimit';
import { Typography } from './Typography';

/** The large title of a tab. `children` are its controls, which wrap on a narrow screen. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <FontScaleLimit value={MAX_BAR_FONT_SCALE}>
      <View className="min-h-14 flex-row flex-wrap items-center justify-between gap-x-2 px-4 py-1.5">
        <Typography role="heading" variant="title" className="py-1.5">
          {title}
        </Typography>
        <View className="max-w-full flex-row flex-wrap items-center gap-x-1.5">{children}</View>
      </View>
    </FontScaleLimit>
  );
}
