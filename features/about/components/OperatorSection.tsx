import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { SectionLabel } from '@/shared/components/ui/SectionLabel';
import { useServices } from '@/shared/services/appServices';
import { ContactRow } from './ContactRow';

export function OperatorSection(): ReactNode {
  const { t } = useTranslation();
  const { name } = useServices().operator;
  return (
    <>
      <SectionLabel>{t('about.operator', { name })}</SectionLabel>
      <RowGroup>
        <ContactRow />
      </RowGroup>
    </>
  );
}
