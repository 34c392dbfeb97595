import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/components/ui/Banner';
import { IconButton } from '@/shared/components/ui/IconButton';
import { translateError } from '@/shared/i18n/errorMessages';
import { useIsOnline } from '@/shared/network/connectivity';
import type { Timeline } from '../services/timelineStore';

/** Says why the cards on screen are not live. */
export function TimelineBanner({ timeline }: { timeline: Timeline }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!timeline.posts) return null;
  if (!isOnline) {
    return (
      <Banner
        icon="cloud-offline"
        title={t('ui.offline')}
        message={t('timeline.offlineMessage')}
        className="mx-4 mb-3"
      />
    );
  }
  if (!timeline.error) return null;
  return (
    <Banner
      icon="alert-circle"
      tone="danger"
      message={translateError(timeline.error)}
      className="mx-4 mb-3"
    >
      <IconButton
        icon="refresh"
        color="danger"
        label={t('ui.retry')}
        onPress={timeline.refreshPosts}
      />
    </Banner>
  );
}
