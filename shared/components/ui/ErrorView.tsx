import type { ReactNode } from 'react';
import { translateError } from '@/shared/i18n/errorMessages';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsOnline } from '@/shared/network/connectivity';
import { Button } from './Button';
import { EmptyView } from './EmptyView';

interface ErrorViewProps {
  error: unknown;
  onRetry: () => void;
}

/** Replaces content that failed to load, or that cannot load because the device is offline. */
export function ErrorView({ error, onRetry }: ErrorViewProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <EmptyView
      scene={isOnline ? 'roadworks' : 'offline'}
      title={isOnline ? t('ui.errorTitle') : t('ui.offline')}
      message={isOnline ? translateError(error) : t('ui.offlineMessage')}
    >
      <Button label={t('ui.retry')} icon="refresh" onPress={onRetry} />
    </EmptyView>
  );
}
