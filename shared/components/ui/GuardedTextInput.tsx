import type { ReactNode, Ref } from 'react';
import { Keyboard, TextInput, type TextInputProps } from 'react-native';
import { useTouchGuard } from './useGuardedPress';

/** A TextInput that blurs if a double tap that began on another control focuses it. */
export function GuardedTextInput(props: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  const { onTouchStart, isAccidental } = useTouchGuard();
  return (
    <TextInput
      {...props}
      onTouchStart={onTouchStart}
      onFocus={(event) => {
        if (isAccidental() && !props.autoFocus) Keyboard.dismiss();
        else props.onFocus?.(event);
      }}
    />
  );
}
