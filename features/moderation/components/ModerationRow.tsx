import type { ReactNode } from 'react';
import { LinkRow } from '@/shared/components/ui/LinkRow';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useOpenCountLabel } from '../hooks/useOpenCountLabel';

export function ModerationRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <LinkRow
      icon="shield"
      tone="secondary"
      label={t('moderation.title')}
      value={useOpenCountLabel()}
      href="/moderation"
    />
  );
}
