import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface SegmentedControlProps<Value extends string> {
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="tablist" className="flex-row rounded-input bg-surface-muted">
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        const colorClasses = isSelected
          ? 'border-border bg-surface'
          : 'border-surface-muted bg-surface-muted';
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            aria-label={label}
            onPress={() => onSelect(value)}
            className="min-h-11 flex-1 p-[3px]"
          >
            <View
              className={`grow items-center justify-center rounded-[11px] border px-1 ${colorClasses}`}
            >
              <Typography
                variant="label"
                color={isSelected ? 'text' : 'text-muted'}
                className="text-center"
              >
                {label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
