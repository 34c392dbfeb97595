import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/shared/account/account';
import { useCurrentUser } from '@/shared/account/currentUser';
import { Dialog } from '@/shared/components/ui/Dialog';
import type { OverlayProps } from '@/shared/components/ui/Overlay';
import { useServices } from '@/shared/services/appServices';
import { signOut } from './signOut';
import { useSignOutWarning } from './useSignOutWarning';

export function SignOutDialog(props: Pick<OverlayProps, 'isVisible' | 'onClose'>): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const account = useAccount();
  const user = useCurrentUser();
  const { message, isDataLost } = useSignOutWarning();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => signOut(services, account, user),
  });

  return (
    <Dialog
      {...props}
      title={t('auth.signOutTitle')}
      message={message}
      confirmLabel={isDataLost ? t('auth.confirmDataLoss') : t('auth.confirmSignOut')}
      isDestructive={isDataLost}
      isBusy={isPending}
      error={error}
      onConfirm={mutate}
    />
  );
}
