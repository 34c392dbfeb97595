import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import type { VisibilityProps } from './useOverlay';

export interface OptionSheetProps<Value> extends VisibilityProps {
  title: string;
  options: { value: Value; label: string; description?: string; icon?: IconName }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A sheet for choosing one value from a list. It closes on a choice. */
export function OptionSheet<Value>(props: OptionSheetProps<Value>): ReactNode {
  const { isVisible, title, options, selectedValue, onSelect, onClose } = props;

  function selectValue(value: Value): void {
    onClose();
    onSelect(value);
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <View role="radiogroup">
        {options.map(({ value, label, description, icon }, index) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={index}
              role="radio"
              aria-checked={isSelected}
              aria-label={label}
              accessibilityHint={description}
              onPress={() => selectValue(value)}
              className={`min-h-12 flex-row items-center gap-3 rounded-input px-3.5 py-2 ${isSelected ? 'bg-primary-soft' : 'bg-surface'}`}
            >
              {icon && <Icon name={icon} color={isSelected ? 'primary' : 'text-muted'} />}
              <View className="flex-1">
                <Typography
                  variant={isSelected ? 'strong' : 'body'}
                  color={isSelected ? 'primary' : 'text'}
                >
                  {label}
                </Typography>
                {description !== undefined && (
                  <Typography variant="caption">{description}</Typography>
                )}
              </View>
              {isSelected && <Icon name="checkmark" color="primary" />}
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}
