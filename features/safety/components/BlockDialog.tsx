import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserSummary } from '@/features/users/hooks/useUserSummary';
import { Dialog } from '@/shared/components/ui/Dialog';

interface BlockDialogProps {
  userId: string;
  isVisible: boolean;
  onClose: () => void;
  /** Called once the dialog is hidden, because the block unmounts the content that presents it. */
  onConfirmed: () => void;
}

export function BlockDialog({
  userId,
  isVisible,
  onClose,
  onConfirmed,
}: BlockDialogProps): ReactNode {
  const { t } = useTranslation();
  const { displayName } = useUserSummary(userId);
  const isConfirmedRef = useRef(false);

  function confirmBlock(): void {
    isConfirmedRef.current = true;
    onClose();
  }

  function reportConfirmation(): void {
    if (isConfirmedRef.current) onConfirmed();
    isConfirmedRef.current = false;
  }

  return (
    <Dialog
      isVisible={isVisible}
      title={t('safety.blockTitle', { name: displayName })}
      message={t('safety.blockMessage')}
      confirmLabel={t('safety.block')}
      isDestructive
      onConfirm={confirmBlock}
      onClose={onClose}
      onHidden={reportConfirmation}
    />
  );
}
