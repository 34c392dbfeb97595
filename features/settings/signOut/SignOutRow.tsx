import type { ReactNode } from 'react';
import { ActionRow } from '@/shared/components/ui/ActionRow';
import { Dialog } from '@/shared/components/ui/Dialog';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useSignOut } from './useSignOut';
import { useSignOutWarning } from './useSignOutWarning';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const { message, isDataLost } = useSignOutWarning();
  const { mutate, isPending, error } = useSignOut();
  const dialog = useOverlay();
  return (
    <>
      <ActionRow icon="log-out" label={t('auth.signOut')} onPress={dialog.open} />
      <Dialog
        {...dialog.props}
        title={t('auth.signOutTitle')}
        message={message}
        confirmLabel={isDataLost ? t('auth.confirmDataLoss') : t('auth.confirmSignOut')}
        isDestructive={isDataLost}
        isBusy={isPending}
        error={error}
        onConfirm={mutate}
      />
    </>
  );
}
