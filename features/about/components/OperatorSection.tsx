import type { ReactNode } from 'react';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useServices } from '@/shared/services/appServices';
import { ContactRow } from './ContactRow';

export function OperatorSection(): ReactNode {
  const { t } = useTranslation();
  const { name } = useServices().operator;
  return (
    <RowGroup title={t('about.operator', { name })}>
      <ContactRow />
    </RowGroup>
  );
}
