import type { ReactNode } from 'react';
import { OptionSheet, type OptionSheetProps } from './OptionSheet';
import { SelectButton } from './SelectButton';
import { useOverlay } from './useOverlay';

interface OptionSelectProps<Value> extends Omit<OptionSheetProps<Value>, 'isVisible' | 'onClose'> {
  /** Defaults to the label of the selected option. */
  selectedLabel?: string;
}

/** A SelectButton with its OptionSheet. */
export function OptionSelect<Value>(props: OptionSelectProps<Value>): ReactNode {
  const { title, options, selectedValue, selectedLabel } = props;
  const sheet = useOverlay();
  const label = selectedLabel ?? options.find(({ value }) => value === selectedValue)?.label ?? '';

  return (
    <>
      <SelectButton fieldName={title} value={label} onPress={sheet.open} />
      <OptionSheet {...props} {...sheet.props} />
    </>
  );
}
