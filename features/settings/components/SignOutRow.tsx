import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutDialog } from '@/features/auth/components/SignOutDialog';
import { ActionRow } from '@/shared/components/ui/ActionRow';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <ActionRow
        icon="log-out"
        label={t('auth.signOut')}
        onPress={() => setIsDialogVisible(true)}
      />
      <SignOutDialog isVisible={isDialogVisible} onClose={() => setIsDialogVisible(false)} />
    </>
  );
}
