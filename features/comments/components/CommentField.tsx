import type { ReactNode, Ref } from 'react';
import { View, type TextInput } from 'react-native';
import { MAX_COMMENT_LENGTH } from '@/domain/comments/comment';
import { measureText } from '@/domain/text/userText';
import { GuardedTextInput } from '@/shared/components/ui/GuardedTextInput';
import { LengthCounter } from '@/shared/components/ui/TextField';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { MAX_BAR_FONT_SCALE } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';

const MIN_COUNTED_LENGTH = 200;

interface CommentFieldProps {
  ref: Ref<TextInput>;
  value: string;
  onChangeText: (text: string) => void;
}

/** A field that grows with its text, and shows a counter as the text nears the limit. */
export function CommentField({ value, ...inputProps }: CommentFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const length = measureText(value);

  return (
    <View className="flex-1 rounded-[22px] bg-surface-muted">
      <GuardedTextInput
        {...inputProps}
        value={value}
        multiline
        aria-label={t('comments.field')}
        placeholder={t('comments.placeholder')}
        placeholderTextColor={colors['text-muted']}
        cursorColor={colors.primary}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        className="max-h-32 min-h-11 px-4 py-3 text-[16px] text-text"
      />
      {length >= MIN_COUNTED_LENGTH && (
        <View className="items-end px-4 pb-2">
          <LengthCounter length={length} limit={MAX_COMMENT_LENGTH} />
        </View>
      )}
    </View>
  );
}
