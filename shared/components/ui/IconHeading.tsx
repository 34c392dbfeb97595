import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/shared/theme/tokens';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { PhraseText } from './PhraseText';
import { Typography } from './Typography';

interface IconHeadingProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Shown in bold below the message, such as an e-mail address. */
  value?: string;
}

/** A centred icon, title and message at the top of a screen, sheet or card. */
export function IconHeading({ icon, tone, title, message, value }: IconHeadingProps): ReactNode {
  return (
    <View className="items-center gap-1.5 pb-1 pt-2">
      <IconTile icon={icon} tone={tone} size={64} />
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
