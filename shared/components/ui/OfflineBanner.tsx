import type { ReactNode } from 'react';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useIsOnline } from '@/shared/network/connectivity';
import { Banner } from './Banner';

interface OfflineBannerProps {
  /** Defaults to a warning that the content may be out of date. */
  message?: string;
  className?: string;
}

/** Renders nothing while the device is online. */
export function OfflineBanner({ message, className }: OfflineBannerProps): ReactNode {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Banner
      icon="cloud-offline"
      title={t('ui.offline')}
      message={message ?? t('ui.staleMessage')}
      className={className}
    />
  );
}
