import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { SceneName } from '@/domain/illustrations/scenes';
import type { Tone } from '@/shared/theme/tokens';
import { Scene } from '../illustrations/Scene';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { PhraseText } from './PhraseText';
import { Typography } from './Typography';

/** The scene's width as a fraction of the window's height, which leaves room for the keyboard. */
const SCENE_WIDTH_RATIO = 0.18;

interface HeadingProps {
  title: string;
  message: string;
  /** Shown in bold below the message, such as an e-mail address. */
  value?: string;
}

/** A centred icon, title and message at the top of a screen, sheet or card. */
export function IconHeading({
  icon,
  tone,
  ...props
}: HeadingProps & { icon: IconName; tone?: Tone }): ReactNode {
  return (
    <Heading {...props}>
      <View className="pt-2">
        <IconTile icon={icon} tone={tone} size={64} />
      </View>
    </Heading>
  );
}

/** Like IconHeading, with a scene in place of the icon. */
export function SceneHeading({ scene, ...props }: HeadingProps & { scene: SceneName }): ReactNode {
  const { height } = useWindowDimensions();

  return (
    <Heading {...props}>
      <Scene name={scene} width={Math.round(height * SCENE_WIDTH_RATIO)} />
    </Heading>
  );
}

function Heading({ title, message, value, children }: PropsWithChildren<HeadingProps>): ReactNode {
  return (
    <View className="items-center gap-1.5 pb-1">
      {children}
      <PhraseText role="heading" variant="subtitle" className="mt-2 text-center">
        {title}
      </PhraseText>
      <PhraseText color="text-muted" className="text-center">
        {message}
      </PhraseText>
      {value !== undefined && (
        <Typography variant="strong" className="max-w-full text-center">
          {value}
        </Typography>
      )}
    </View>
  );
}
