import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/components/ui/Banner';
import { ScrollPage } from '@/shared/components/ui/ScrollPage';
import { ExportCard } from './ExportCard';

export function DataExportScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollPage title={t('privacy.download.title')}>
      <ExportCard kind="records" icon="document-text" />
      <ExportCard kind="photos" icon="images" />
      <Banner icon="lock-closed" tone="secondary" message={t('privacy.download.notice')} />
    </ScrollPage>
  );
}
