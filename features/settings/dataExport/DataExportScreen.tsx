import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/components/ui/Banner';
import { Page } from '@/shared/components/ui/Page';
import { PageBody } from '@/shared/components/ui/PageBody';
import { PageHeader } from '@/shared/components/ui/PageHeader';
import { ExportCard } from './ExportCard';

export function DataExportScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page>
      <PageHeader title={t('privacy.download.title')} />
      <PageBody>
        <ExportCard kind="records" icon="document-text" />
        <ExportCard kind="photos" icon="images" />
        <Banner icon="lock-closed" tone="secondary" message={t('privacy.download.notice')} />
      </PageBody>
    </Page>
  );
}
