import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/shared/theme/tokens';
import { useColorPair } from '@/shared/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { PhraseText } from './PhraseText';

interface BannerProps extends PropsWithChildren {
  icon: IconName;
  message: string;
  title?: string;
  tone?: Tone;
  className?: string;
}

/** A notice above content. `children` is its action. */
export function Banner({
  icon,
  message,
  title,
  tone = 'points',
  className = '',
  children,
}: BannerProps): ReactNode {
  const { background } = useColorPair(tone);
  return (
    <View
      className={`min-h-11 flex-row items-center gap-2 rounded-input px-3.5 ${className}`}
      style={{ backgroundColor: background }}
    >
      <Icon name={icon} size={18} color={tone} />
      <View className="flex-1 flex-row flex-wrap gap-x-2 py-2.5">
        {title !== undefined && (
          <PhraseText variant="label" color={tone}>
            {title}
          </PhraseText>
        )}
        <PhraseText variant="caption" color={tone} className="shrink">
          {message}
        </PhraseText>
      </View>
      {children}
    </View>
  );
}
