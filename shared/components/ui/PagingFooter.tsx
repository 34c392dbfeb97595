import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { translateError } from '@/shared/i18n/errorMessages';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useColor } from '@/shared/theme/useTheme';
import { Button } from './Button';
import { Footnote } from './Footnote';

interface PagingFooterProps {
  isLoading: boolean;
  error: unknown;
  onRetry: () => void;
  /** Shown when nothing is loading and nothing has failed. */
  endMessage?: string;
}

/** The end of a paged list: a spinner, or the next page's error with a retry. */
export function PagingFooter({
  isLoading,
  error,
  onRetry,
  endMessage,
}: PagingFooterProps): ReactNode {
  const { t } = useTranslation();
  const spinnerColor = useColor('primary');
  const message = error ? translateError(error) : endMessage;

  if (isLoading) {
    return <ActivityIndicator aria-label={t('ui.loading')} color={spinnerColor} className="py-6" />;
  }
  return (
    <View className="items-center gap-2 px-6 pb-6 pt-2">
      {message !== undefined && <Footnote>{message}</Footnote>}
      {Boolean(error) && (
        <Button label={t('ui.retry')} variant="soft" isCompact onPress={onRetry} />
      )}
    </View>
  );
}
