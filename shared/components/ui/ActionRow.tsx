import type { ReactNode } from 'react';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { PhraseText } from './PhraseText';
import { Touchable, type PressAction } from './Touchable';

export type ActionRowProps = PressAction & {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
};

export function ActionRow(props: ActionRowProps): ReactNode {
  const { icon, label, href, onPress, isDestructive } = props;
  return (
    <Touchable
      aria-label={label}
      href={href}
      onPress={() => onPress?.()}
      className="min-h-[54px] flex-row items-center gap-3 px-3.5 py-2"
    >
      <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} />
      <PhraseText color={isDestructive ? 'danger' : 'text'} className="flex-1">
        {label}
      </PhraseText>
    </Touchable>
  );
}
