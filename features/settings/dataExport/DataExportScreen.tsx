import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/shared/components/ui/Banner';
import { Button } from '@/shared/components/ui/Button';
import { Card } from '@/shared/components/ui/Card';
import type { IconName } from '@/shared/components/ui/Icon';
import { IconTile } from '@/shared/components/ui/IconTile';
import { InlineError } from '@/shared/components/ui/InlineError';
import { PhraseText } from '@/shared/components/ui/PhraseText';
import { ProgressBar } from '@/shared/components/ui/ProgressBar';
import { ScrollPage } from '@/shared/components/ui/ScrollPage';
import { Typography } from '@/shared/components/ui/Typography';
import { useDataExport, type ExportKind } from './useDataExport';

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

function ExportCard({ kind, icon }: { kind: ExportKind; icon: IconName }): ReactNode {
  const { t } = useTranslation();
  const { startExport, isRunning, progress, error } = useDataExport(kind);
  const title = t(`privacy.download.${kind}Title`);

  function describeProgress(): string {
    if (!progress) return t('privacy.download.preparing');
    if (progress.total === 0) return t('privacy.download.noPhotos');
    return t(`privacy.download.${kind}Progress`, { count: progress.count, total: progress.total });
  }

  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone="secondary" size={40} />
        <Typography role="heading" variant="heading" className="flex-1">
          {title}
        </Typography>
      </View>
      <PhraseText color="text-muted">{t(`privacy.download.${kind}Message`)}</PhraseText>
      {isRunning && <ProgressBar fraction={progress?.fraction ?? 0} label={title} />}
      {(isRunning || progress) && <Typography variant="label">{describeProgress()}</Typography>}
      <InlineError error={error} />
      <Button
        label={t(`privacy.download.${kind}Action`)}
        icon="download-outline"
        variant={kind === 'records' ? 'primary' : 'soft'}
        isBusy={isRunning}
        onPress={startExport}
      />
    </Card>
  );
}
