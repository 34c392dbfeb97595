import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/shared/services/appServices';
import { ExternalLinkRow } from './ExternalLinkRow';

export function ContactRow(): ReactNode {
  const { t } = useTranslation();
  const { email } = useServices().operator;
  return (
    <ExternalLinkRow
      icon="mail"
      label={t('about.contact')}
      details={[email]}
      url={`mailto:${email}`}
    />
  );
}
