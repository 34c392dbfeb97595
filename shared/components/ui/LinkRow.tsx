import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/shared/theme/tokens';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { RowLabel } from './RowLabel';
import { Touchable, type PressAction } from './Touchable';
import { Typography } from './Typography';

interface LinkRowProps {
  icon: IconName;
  label: string;
  description?: string;
  /** Names the field for screen readers, where `label` shows only its value. */
  fieldName?: string;
  value?: string;
  tone?: Tone;
}

/** A row that opens a screen or a picker. */
export function LinkRow(props: LinkRowProps & PressAction): ReactNode {
  const { icon, label, description, fieldName, value, tone } = props;
  return (
    <Touchable
      aria-label={[fieldName, label, description, value].filter(Boolean).join(', ')}
      href={props.href}
      onPress={() => props.onPress?.()}
      className="min-h-[54px] flex-row items-center gap-3 px-3.5 py-2"
    >
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <RowLabel label={label} description={description} className="max-w-full" />
        {value !== undefined && <Typography variant="caption">{value}</Typography>}
      </View>
      <Icon name="chevron-forward" size={18} color="text-muted" />
    </Touchable>
  );
}
