import type { ReactNode } from 'react';
import { ActionRow } from '@/shared/components/ui/ActionRow';
import { useTranslation } from '@/shared/i18n/useTranslation';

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
