import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '@/shared/components/ui/ActionRow';

export function DeleteAccountRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <ActionRow
      icon="trash"
      label={t('accountDeletion.title')}
      isDestructive
      href="/delete-account"
    />
  );
}
