import type { ReactNode } from 'react';
import type { IconName } from './Icon';
import { OptionSheet, type OptionSheetProps } from './OptionSheet';
import { SelectButton } from './SelectButton';
import { useOverlay } from './useOverlay';

interface OptionSelectProps<Value> extends Omit<OptionSheetProps<Value>, 'isVisible' | 'onClose'> {
  /** Defaults to the label of the selected option. */
  selectedLabel?: string;
  icon?: IconName;
}

/** A SelectButton with its OptionSheet. */
export function OptionSelect<Value>(props: OptionSelectProps<Value>): ReactNode {
  const { title, options, selectedValue, selectedLabel, icon } = props;
  const sheet = useOverlay();
  const label = selectedLabel ?? options.find(({ value }) => value === selectedValue)?.label ?? '';

  return (
    <>
      <SelectButton icon={icon} fieldName={title} value={label} onPress={sheet.open} />
      <OptionSheet {...props} {...sheet.props} />
    </>
  );
}
