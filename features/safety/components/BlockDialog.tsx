import { useState, type ReactNode } from 'react';
import { useUserSummary } from '@/features/users/hooks/useUser';
import { RemovalDialog } from '@/shared/components/ui/RemovalDialog';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { SwitchRow } from '@/shared/components/ui/SwitchRow';
import type { VisibilityProps } from '@/shared/components/ui/useOverlay';
import { useTranslation } from '@/shared/i18n/useTranslation';

interface BlockDialogProps extends VisibilityProps {
  userId: string;
  onConfirmed: (choice: { isReporting: boolean }) => void;
}

export function BlockDialog({ userId, onConfirmed, ...dialogProps }: BlockDialogProps): ReactNode {
  const { t } = useTranslation();
  const { displayName } = useUserSummary(userId);
  const [isReporting, setIsReporting] = useState(false);

  return (
    <RemovalDialog
      {...dialogProps}
      title={t('safety.blockTitle', { name: displayName })}
      message={t('safety.blockMessage')}
      confirmLabel={t('safety.block')}
      onConfirmed={() => onConfirmed({ isReporting })}
    >
      <RowGroup>
        <SwitchRow
          icon="flag"
          tone="danger"
          label={t('safety.alsoReport')}
          isOn={isReporting}
          onChange={setIsReporting}
        />
      </RowGroup>
    </RemovalDialog>
  );
}
