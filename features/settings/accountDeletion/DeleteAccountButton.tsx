import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/ui/Button';
import { Dialog } from '@/shared/components/ui/Dialog';
import { useDeleteAccount } from './useDeleteAccount';

export function DeleteAccountButton(): ReactNode {
  const { t } = useTranslation();
  const deletion = useDeleteAccount();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function openDialog(): void {
    deletion.reset();
    setIsDialogVisible(true);
  }

  return (
    <>
      <Button
        label={t('accountDeletion.start')}
        variant="danger"
        icon="trash"
        isBusy={deletion.isPending}
        onPress={openDialog}
      />
      <Dialog
        isVisible={isDialogVisible}
        title={t('accountDeletion.confirmTitle')}
        message={t('accountDeletion.confirmMessage')}
        confirmLabel={t('accountDeletion.confirm')}
        isDestructive
        isBusy={deletion.isPending || deletion.isSuccess}
        error={deletion.error}
        onConfirm={deletion.mutate}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}
