import type { ReactNode } from 'react';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { PhraseText } from './PhraseText';
import { Touchable } from './Touchable';

export interface ActionRowProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
}

export function ActionRow({ icon, label, onPress, isDestructive }: ActionRowProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-[54px] flex-row items-center gap-3 px-3.5 py-2"
    >
      <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} />
      <PhraseText color={isDestructive ? 'danger' : 'text'} className="flex-1">
        {label}
      </PhraseText>
    </Touchable>
  );
}
