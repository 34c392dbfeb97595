import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useIsOnline } from '@/shared/network/connectivity';
import { Icon } from './Icon';
import { PhraseText } from './PhraseText';

/** An error beside its field or button. Renders nothing without a `message`. */
export function InlineError({ message }: { message?: string | null }): ReactNode {
  const { t } = useTranslation();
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
