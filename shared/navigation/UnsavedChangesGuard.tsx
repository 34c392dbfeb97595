import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { Dialog } from '@/shared/components/ui/Dialog';
import { useTranslation } from '@/shared/i18n/useTranslation';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** Delays closing until the photos are in the form, unless the user discards them. */
  isImportingPhotos?: boolean;
}

/** Asks before a button, a swipe or Android's back closes the screen and loses something. */
export function UnsavedChangesGuard({
  hasChanges,
  isImportingPhotos = false,
}: UnsavedChangesGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isConfirmed, setIsConfirmed] = useState(false);
  const isActive = hasChanges || isImportingPhotos;
  const texts = hasChanges ? 'unsavedChanges' : 'unsavedChanges.photos';
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  return (
    <Dialog
      isVisible={isActive && blockedAction !== null && !isConfirmed}
      title={t(`${texts}.title`)}
      message={t(`${texts}.message`)}
      confirmLabel={t(`${texts}.discard`)}
      cancelLabel={t('unsavedChanges.keepEditing')}
      isDestructive
      onConfirm={() => setIsConfirmed(true)}
      onClose={() => setBlockedAction(null)}
      onHidden={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
