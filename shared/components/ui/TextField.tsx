import { useState, type ReactNode, type Ref } from 'react';
import { View, type TextInput, type TextInputProps } from 'react-native';
import { measureText } from '@/domain/text/userText';
import { MAX_FONT_SCALE } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import { GuardedTextInput } from './GuardedTextInput';
import { Icon, type IconName } from './Icon';
import { InlineError } from './InlineError';
import { SectionLabel } from './SectionLabel';
import { Typography } from './Typography';

// A native maxLength cuts off Japanese text while it is being converted, so there is none.
interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  value: string;
  isLabelHidden?: boolean;
  /** Leads a single-line field. */
  icon?: IconName;
  /** Shows a grapheme counter. The form's schema enforces the limit. */
  lengthLimit?: number;
  errorMessage?: string;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactNode {
  const { label, isLabelHidden, icon, lengthLimit, errorMessage, onFocus, onBlur, ...inputProps } =
    props;
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderClass = isFocused ? 'border-primary' : 'border-border';

  return (
    <View className="gap-2">
      {!isLabelHidden && <SectionLabel>{label}</SectionLabel>}
      <View
        className={`rounded-input border bg-surface ${errorMessage ? 'border-danger' : restingBorderClass} ${props.multiline ? '' : 'flex-row items-center'}`}
      >
        {icon && (
          <View className="-mr-1.5 pl-3.5">
            <Icon name={icon} size={18} color="text-muted" />
          </View>
        )}
        <GuardedTextInput
          {...inputProps}
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          keyboardAppearance={scheme}
          placeholderTextColor={colors['text-muted']}
          cursorColor={colors.primary}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={`px-3.5 text-[16px] text-text ${props.multiline ? 'max-h-56 min-h-[76px] pt-3' : 'min-h-[50px] min-w-0 flex-1'}`}
        />
        {lengthLimit !== undefined && (
          <View className={`items-end pr-3.5 ${props.multiline ? 'pb-2.5 pt-1' : ''}`}>
            <LengthCounter length={measureText(props.value)} limit={lengthLimit} />
          </View>
        )}
      </View>
      <InlineError message={errorMessage} />
    </View>
  );
}

export function LengthCounter({ length, limit }: { length: number; limit: number }): ReactNode {
  return (
    <Typography variant="caption" color={length > limit ? 'danger' : 'text-muted'}>
      {`${length} / ${limit}`}
    </Typography>
  );
}
