import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/components/ui/Banner';
import { IconButton } from '@/shared/components/ui/IconButton';
import type { Subscription } from '@/shared/firebase/useSubscription';
import { translateError } from '@/shared/i18n/errorMessages';
import { useIsOnline } from '@/shared/network/connectivity';

interface ConnectionBannerProps {
  subscriptions: Subscription<unknown>[];
  offlineMessage: string;
}

/** Says that the device is offline or that a listener failed. Otherwise it renders nothing. */
export function ConnectionBanner({
  subscriptions,
  offlineMessage,
}: ConnectionBannerProps): ReactNode {
  const { t } = useTranslation();
  const failures = subscriptions.filter(({ error }) => error);

  if (!useIsOnline())
    return <Banner icon="cloud-offline" title={t('ui.offline')} message={offlineMessage} />;
  return (
    failures[0] && (
      <Banner icon="alert-circle" tone="danger" message={translateError(failures[0].error)}>
        <IconButton
          icon="refresh"
          color="danger"
          label={t('ui.retry')}
          onPress={() => failures.forEach(({ retry }) => retry())}
        />
      </Banner>
    )
  );
}
