import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Logo } from '@/shared/components/brand/Logo';
import { CARD_SHADOW } from '@/shared/theme/tokens';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { PhraseText } from './PhraseText';

const TILE_FRAME_CLASSES = 'absolute rounded-[17px] bg-surface p-[3px]';

interface EmptyViewProps extends PropsWithChildren {
  /** The three tiles around the blossom. */
  icons: [IconName, IconName, IconName];
  title: string;
  message: string;
}

/** An illustrated message in place of content. `children` is the next action. */
export function EmptyView({ icons, title, message, children }: EmptyViewProps): ReactNode {
  return (
    <View className="items-center gap-2 px-5 py-10">
      <View className="mb-4 h-[184px] w-[184px] items-center justify-center rounded-full bg-primary-soft">
        <Logo size={100} color="petal" />
        <View className={`${TILE_FRAME_CLASSES} -left-3 top-6 -rotate-12`} style={CARD_SHADOW}>
          <IconTile icon={icons[0]} tone="danger" size={46} />
        </View>
        <View className={`${TILE_FRAME_CLASSES} -right-3 top-2 rotate-12`} style={CARD_SHADOW}>
          <IconTile icon={icons[1]} tone="points" size={46} />
        </View>
        <View className={`${TILE_FRAME_CLASSES} -right-1 bottom-0 -rotate-6`} style={CARD_SHADOW}>
          <IconTile icon={icons[2]} tone="secondary" size={46} />
        </View>
      </View>
      <View className="w-full max-w-[280px]">
        <PhraseText role="heading" variant="subtitle" className="text-center">
          {title}
        </PhraseText>
      </View>
      <PhraseText color="text-muted" className="mb-3 text-center">
        {message}
      </PhraseText>
      {children}
    </View>
  );
}
