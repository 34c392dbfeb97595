import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/shared/components/ui/Dialog';

/** While `hasChanges`, asks before a button, a swipe or Android's back closes the screen. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isConfirmed, setIsConfirmed] = useState(false);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    <Dialog
      isVisible={blockedAction !== null && !isConfirmed}
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('unsavedChanges.discard')}
      cancelLabel={t('unsavedChanges.keepEditing')}
      isDestructive
      onConfirm={() => setIsConfirmed(true)}
      onClose={() => setBlockedAction(null)}
      onHidden={() => isConfirmed && blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
