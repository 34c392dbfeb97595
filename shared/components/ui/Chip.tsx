import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  accessibilityLabel?: string;
  /** `block` chips are taller and share their row's width. Their touch targets include the gaps. */
  shape?: 'pill' | 'block';
  role?: 'radio' | 'checkbox';
}

/** One option of a single choice, or of a multiple choice as a `checkbox`. */
export function Chip(props: ChipProps): ReactNode {
  const {
    label,
    isSelected,
    onPress,
    accessibilityLabel = label,
    shape = 'pill',
    role = 'radio',
  } = props;
  const colorClasses = isSelected ? 'border-primary bg-primary' : 'border-border bg-surface';
  const shapeClasses =
    shape === 'pill' ? 'min-h-9 rounded-full px-3.5' : 'min-h-11 rounded-input px-1.5';

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 justify-center ${shape === 'block' ? 'grow p-[3px]' : ''}`}
    >
      <View
        className={`flex-row items-center justify-center gap-1.5 border ${colorClasses} ${shapeClasses}`}
      >
        <Typography
          variant={shape === 'pill' ? 'label' : 'strong'}
          color={isSelected ? 'on-primary' : 'text'}
        >
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}
