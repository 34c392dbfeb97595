import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { translateError } from '@/shared/i18n/errorMessages';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsOnline } from '@/shared/network/connectivity';
import { Icon } from './Icon';
import { PhraseText } from './PhraseText';

interface InlineErrorProps {
  message?: string | null;
  /** A thrown error, whose translation is the message. */
  error?: unknown;
}

/** An error beside its field or button. Renders nothing without one. */
export function InlineError(props: InlineErrorProps): ReactNode {
  const { t } = useTranslation();
  const message = props.error ? translateError(props.error) : props.message;
  const isOutdated = useIsOnline() && message === t('errors.offline');

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message || isOutdated) return null;
  return (
    <View className="flex-row gap-1.5">
      <Icon name="alert-circle" size={17} color="danger" />
      <PhraseText role="alert" variant="caption" color="danger" className="flex-1">
        {message}
      </PhraseText>
    </View>
  );
}
