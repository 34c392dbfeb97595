import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/components/ui/Banner';
import { IconButton } from '@/shared/components/ui/IconButton';
import { translateError } from '@/shared/i18n/errorMessages';
import { useIsOnline } from '@/shared/network/connectivity';

interface LoadErrorBannerProps {
  error: unknown;
  onRetry: () => void;
}

/** Stands in for one section that failed to load, while the rest of the screen stays usable. */
export function LoadErrorBanner({ error, onRetry }: LoadErrorBannerProps): ReactNode {
  const { t } = useTranslation();
  if (!useIsOnline()) {
    return <Banner icon="cloud-offline" title={t('ui.offline')} message={t('ui.offlineMessage')} />;
  }
  return (
    <Banner icon="alert-circle" tone="danger" message={translateError(error)}>
      <IconButton icon="refresh" color="danger" label={t('ui.retry')} onPress={onRetry} />
    </Banner>
  );
}
