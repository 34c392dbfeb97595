import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface Step {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

interface PeriodStepperProps {
  title: string;
  caption?: string;
  previous: Step;
  next: Step;
}

/** The name of a month or a year, between buttons for the previous and the next one. */
export function PeriodStepper({ title, caption, previous, next }: PeriodStepperProps): ReactNode {
  return (
    <View className="flex-row items-center">
      <StepButton {...previous} icon="chevron-back" />
      <View className="flex-1 items-center">
        <Typography role="heading" variant="strong" className="text-center">
          {title}
        </Typography>
        {caption !== undefined && (
          <Typography variant="caption" color="text-muted" className="text-center">
            {caption}
          </Typography>
        )}
      </View>
      <StepButton {...next} icon="chevron-forward" />
    </View>
  );
}

function StepButton(props: Step & { icon: 'chevron-back' | 'chevron-forward' }): ReactNode {
  const { icon, label, onPress, isDisabled } = props;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center ${isDisabled ? 'opacity-25' : 'opacity-100'}`}
    >
      <Icon name={icon} color={isDisabled ? 'text-muted' : 'primary'} />
    </Touchable>
  );
}
