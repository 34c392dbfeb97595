import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '@/shared/components/ui/ActionRow';
import { SignOutDialog } from './SignOutDialog';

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
