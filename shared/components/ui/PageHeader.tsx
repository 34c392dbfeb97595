import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { goBack } from '@/shared/navigation/goBack';
import { MAX_BAR_FONT_SCALE } from '@/shared/theme/tokens';
import { FontScaleLimit } from './FontScaleLimit';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

interface PageHeaderProps extends PropsWithChildren {
  title: string;
  exit?: 'back' | 'close';
  onExit?: () => void;
}

/** The top bar of a stacked screen. `children` are its trailing actions. */
export function PageHeader({
  title,
  exit = 'back',
  onExit = goBack,
  children,
}: PageHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FontScaleLimit value={MAX_BAR_FONT_SCALE}>
      <View className="min-h-14 flex-row items-center gap-1 pl-1.5 pr-4">
        <IconButton
          icon={exit === 'back' ? 'chevron-back' : 'close'}
          label={t(`ui.${exit}`)}
          onPress={onExit}
        />
        <Typography role="heading" variant="heading" className="flex-1">
          {title}
        </Typography>
        {children}
      </View>
    </FontScaleLimit>
  );
}
