import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/shared/components/ui/IconButton';
import { RemovalDialog } from '@/shared/components/ui/RemovalDialog';

export function RemoveRoutineButton({ onConfirmed }: { onConfirmed: () => void }): ReactNode {
  const { t } = useTranslation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t('routines.remove')}
        onPress={() => setIsDialogVisible(true)}
        className="-mr-2.5"
      />
      <RemovalDialog
        isVisible={isDialogVisible}
        title={t('routines.removeTitle')}
        message={t('routines.removeMessage')}
        confirmLabel={t('routines.removeConfirm')}
        onConfirmed={onConfirmed}
        onClose={() => setIsDialogVisible(false)}
      />
    </>
  );
}
