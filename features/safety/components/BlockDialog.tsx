import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserSummary } from '@/features/users/hooks/useUserSummary';
import { RemovalDialog } from '@/shared/components/ui/RemovalDialog';
import { useSetBlock } from '../hooks/useSetBlock';

interface BlockDialogProps {
  userId: string;
  isVisible: boolean;
  onClose: () => void;
}

export function BlockDialog({ userId, isVisible, onClose }: BlockDialogProps): ReactNode {
  const { t } = useTranslation();
  const { displayName } = useUserSummary(userId);
  const { mutate: setBlock } = useSetBlock();

  return (
    <RemovalDialog
      isVisible={isVisible}
      title={t('safety.blockTitle', { name: displayName })}
      message={t('safety.blockMessage')}
      confirmLabel={t('safety.block')}
      onConfirmed={() => setBlock({ userId, isBlocked: true })}
      onClose={onClose}
    />
  );
}
