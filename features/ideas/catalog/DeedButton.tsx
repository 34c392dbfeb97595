import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/shared/components/ui/Icon';
import { Touchable } from '@/shared/components/ui/Touchable';
import { Typography } from '@/shared/components/ui/Typography';

interface DeedButtonProps {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  isSoft?: boolean;
  onPress: () => void;
}

/** The pill that posts an idea or a routine. Its touch target is taller than it is. */
export function DeedButton(props: DeedButtonProps): ReactNode {
  const { label, accessibilityLabel = label, icon, isSoft, onPress } = props;
  const color = isSoft ? 'primary' : 'on-primary';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="min-h-11 justify-center"
    >
      <View
        className={`min-h-9 flex-row items-center gap-1.5 rounded-full px-4 ${isSoft ? 'bg-primary-soft' : 'bg-primary'}`}
      >
        {icon && <Icon name={icon} size={17} color={color} />}
        <Typography variant="strong" color={color}>
          {label}
        </Typography>
      </View>
    </Touchable>
  );
}
