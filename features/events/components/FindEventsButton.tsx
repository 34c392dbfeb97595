import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { getTimelineView } from '@/features/posts/feed/timelineView';
import { useAccount } from '@/shared/account/account';
import { Button } from '@/shared/components/ui/Button';
import { useTranslation } from '@/shared/i18n/useTranslation';

/** Closes the stacked screens and shows the Events tab. */
export function FindEventsButton(): ReactNode {
  const { t } = useTranslation();
  const view = getTimelineView(useAccount());

  function openEventsTab(): void {
    view.setState({ tab: 'events' });
    router.dismissTo('/');
  }

  return <Button icon="search" label={t('events.find')} onPress={openEventsTab} />;
}
