import { useState, type ReactNode } from 'react';
import type { GroupEvent } from '@/domain/events/event';
import { cancelEventContract } from '@/domain/events/eventInput';
import { isUpcoming } from '@/domain/events/schedule';
import { useSafetyActions } from '@/features/safety/hooks/useSafetyActions';
import { useAccount } from '@/shared/account/account';
import type { ActionRowProps } from '@/shared/components/ui/ActionRow';
import { ActionSheet } from '@/shared/components/ui/ActionSheet';
import { Dialog } from '@/shared/components/ui/Dialog';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useChange } from '@/shared/outcomes/useChange';
import { useNow } from '@/shared/time/useNow';
import type { BarAction } from '../components/EventPage';
import { useShareActions } from '../sharing/useShareActions';

/** Returns the buttons of an event's top bar, and the menus and dialogs that they open. */
export function useEventMenus(event: GroupEvent): { actions: BarAction[]; overlays: ReactNode } {
  const { t } = useTranslation();
  const account = useAccount();
  const now = useNow();
  const [overlay, setOverlay] = useState<'share' | 'more' | 'cancel' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const shareActions = useShareActions(event);
  const safety = useSafetyActions({
    targetType: 'event',
    targetId: event.id,
    ownerId: event.hostId,
  });
  const cancellation = useChange(cancelEventContract, {
    successMessage: t('events.cancelledNotice'),
    onSuccess: closeOverlay,
  });

  function listHostActions(): ActionRowProps[] {
    if (event.state !== 'scheduled') return [];
    const hostActions: ActionRowProps[] = [
      { icon: 'repeat', label: t('events.hostAgain'), href: `/new-event?sourceId=${event.id}` },
      {
        icon: 'close-circle',
        label: t('events.cancel'),
        isDestructive: true,
        onPress: () => setOverlay('cancel'),
      },
    ];
    if (!isUpcoming(event, now)) return hostActions;
    return [
      { icon: 'create', label: t('eventForm.editTitle'), href: `/edit-event/${event.id}` },
      ...hostActions,
    ];
  }

  const moreActions = event.hostId === account.uid ? listHostActions() : safety.actions;
  const actions: BarAction[] = [];
  if (shareActions.length > 0) {
    actions.push({
      icon: 'share-outline',
      label: t('events.share'),
      onPress: () => setOverlay('share'),
    });
  }
  if (moreActions.length > 0) {
    actions.push({
      icon: 'ellipsis-horizontal',
      label: t('events.more'),
      onPress: () => setOverlay('more'),
    });
  }

  const overlays = (
    <>
      <ActionSheet isVisible={overlay === 'share'} actions={shareActions} onClose={closeOverlay} />
      <ActionSheet isVisible={overlay === 'more'} actions={moreActions} onClose={closeOverlay} />
      <Dialog
        isVisible={overlay === 'cancel'}
        title={t('events.cancelTitle')}
        message={t('events.cancelMessage')}
        confirmLabel={t('events.confirmCancel')}
        cancelLabel={t('events.keep')}
        isDestructive
        isBusy={cancellation.isPending}
        error={cancellation.error}
        onConfirm={() => cancellation.mutate({ eventId: event.id })}
        onClose={closeOverlay}
      />
      {safety.overlays}
    </>
  );
  return { actions, overlays };
}
