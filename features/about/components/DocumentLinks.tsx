import type { ReactNode } from 'react';
import { documentNameSchema, type DocumentName } from '@/domain/legal/legalDocuments';
import { LinkRow } from '@/shared/components/ui/LinkRow';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { useTranslation } from '@/shared/i18n/useTranslation';

const DOCUMENT_STYLES = {
  guidelines: { icon: 'heart', tone: 'primary' },
  terms: { icon: 'document-text', tone: 'points' },
  privacy: { icon: 'lock-closed', tone: 'success' },
} as const;

export function DocumentLinks({ excludedName }: { excludedName?: DocumentName }): ReactNode {
  const { t } = useTranslation();
  const names = documentNameSchema.options.filter((name) => name !== excludedName);
  return (
    <RowGroup>
      {names.map((name) => (
        <LinkRow
          key={name}
          {...DOCUMENT_STYLES[name]}
          label={t(`about.documents.${name}`)}
          href={`/legal/${name}`}
        />
      ))}
    </RowGroup>
  );
}
