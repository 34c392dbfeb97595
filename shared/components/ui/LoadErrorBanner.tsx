import type { ReactNode } from 'react';
import { translateError } from '@/shared/i18n/errorMessages';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsOnline } from '@/shared/network/connectivity';
import { Banner } from './Banner';
import { IconButton } from './IconButton';
import { OfflineBanner } from './OfflineBanner';

interface LoadErrorBannerProps {
  error: unknown;
  onRetry: () => void;
  /** Defaults to a promise that the content loads after reconnection. */
  offlineMessage?: string;
  className?: string;
}

/** Says that the device is offline or that a section failed to load. Otherwise it renders nothing. */
export function LoadErrorBanner(props: LoadErrorBannerProps): ReactNode {
  const { t } = useTranslation();
  const { error, onRetry, offlineMessage = t('ui.offlineMessage'), className } = props;

  if (!useIsOnline()) return <OfflineBanner message={offlineMessage} className={className} />;
  if (!error) return null;
  return (
    <Banner icon="alert-circle" tone="danger" message={translateError(error)} className={className}>
      <IconButton
        icon="refresh"
        color="danger"
        label={t('ui.retry')}
        onPress={onRetry}
        className="-mr-2"
      />
    </Banner>
  );
}
