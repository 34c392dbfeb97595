import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/shared/theme/useTheme';
import { PhraseText } from './PhraseText';
import { Touchable } from './Touchable';

// In both schemes, the selected segment is lighter than its track.
const SCHEME_CLASSES = {
  light: { track: 'bg-surface-muted', selection: 'border-border bg-surface' },
  dark: { track: 'bg-surface', selection: 'border-border bg-border' },
};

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
  const { track, selection } = SCHEME_CLASSES[useTheme().scheme];
  return (
    <View role="tablist" className={`flex-row rounded-input ${track}`}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        const colorClasses = isSelected ? selection : 'border-transparent bg-transparent';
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
              <PhraseText
                variant="label"
                color={isSelected ? 'text' : 'text-muted'}
                className="text-center"
              >
                {label}
              </PhraseText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
