import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/shared/components/ui/LinkRow';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { documentNameSchema, DOCUMENTS, type DocumentName } from '../documents/documents';

export function DocumentLinks({ excludedName }: { excludedName?: DocumentName }): ReactNode {
  const { t } = useTranslation();
  const names = documentNameSchema.options.filter((name) => name !== excludedName);
  return (
    <RowGroup>
      {names.map((name) => (
        <LinkRow
          key={name}
          icon={DOCUMENTS[name].icon}
          tone={DOCUMENTS[name].tone}
          label={t(`about.documents.${name}`)}
          onPress={() => router.push(`/legal/${name}`)}
        />
      ))}
    </RowGroup>
  );
}
