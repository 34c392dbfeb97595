import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface SelectButtonProps {
  fieldName: string;
  value: string;
  onPress: () => void;
  icon?: IconName;
}

/** A pill that shows the current choice and opens its OptionSheet. */
export function SelectButton({ fieldName, value, onPress, icon }: SelectButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={`${fieldName}, ${value}`}
      onPress={() => onPress()}
      className="min-h-11 justify-center"
    >
      <View className="min-h-9 flex-row items-center gap-1 rounded-full border border-border bg-surface px-3">
        {icon && <Icon name={icon} size={15} color="primary" />}
        <Typography variant="label">{value}</Typography>
        <Icon name="chevron-down" size={14} />
      </View>
    </Touchable>
  );
}
