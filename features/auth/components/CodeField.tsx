import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { CODE_LENGTH, normalizeCode } from '@/domain/auth/emailCode';
import { InlineError } from '@/shared/components/ui/InlineError';
import { Typography } from '@/shared/components/ui/Typography';
import { useTranslation } from '@/shared/i18n/useTranslation';

// iOS sends no touches to a fully transparent view, and so would offer no Paste menu.
const INVISIBLE_INPUT_STYLE = { opacity: 0.02, color: 'transparent' };

interface CodeFieldProps {
  text: string;
  onChangeText: (text: string) => void;
  errorMessage?: string | null;
}

/** One text input over a row of cells, so that paste, autofill and backspace work as usual. */
export function CodeField({ text, onChangeText, errorMessage }: CodeFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const characters = [...normalizeCode(text)];
  const restingBorderClass = errorMessage ? 'border-danger' : 'border-border';

  return (
    <View className="gap-2">
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={`min-h-[60px] flex-1 items-center justify-center rounded-input border-2 bg-surface ${isFocused && index === characters.length ? 'border-primary' : restingBorderClass}`}
            >
              <Typography variant="title">{characters[index]}</Typography>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t('auth.code')}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          value={text}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="absolute inset-0"
          style={INVISIBLE_INPUT_STYLE}
        />
      </View>
      <InlineError message={errorMessage} />
    </View>
  );
}
