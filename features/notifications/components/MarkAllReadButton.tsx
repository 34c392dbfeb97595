import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/shared/account/account';
import { Button } from '@/shared/components/ui/Button';
import { showErrorToast } from '@/shared/components/ui/toastStore';
import { markAllNotificationsRead } from '../services/notificationRepository';

export function MarkAllReadButton(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { mutate: markAllRead, isPending } = useMutation({
    mutationFn: () => markAllNotificationsRead(account),
    onError: showErrorToast,
  });
  return (
    <Button
      label={t('notifications.markAllRead')}
      variant="text"
      isCompact
      isBusy={isPending}
      onPress={markAllRead}
      className="-mr-3"
    />
  );
}
