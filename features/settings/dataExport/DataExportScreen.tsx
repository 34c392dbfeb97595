import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '@/shared/account/account';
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
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useServices } from '@/shared/services/appServices';
import { exportPhotos, exportRecords, type ExportProgress } from './dataExport';

const EXPORTERS = { records: exportRecords, photos: exportPhotos };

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

/** Unmounting cancels the export, so that no share sheet opens over another screen. */
function ExportCard({ kind, icon }: { kind: keyof typeof EXPORTERS; icon: IconName }): ReactNode {
  const { t } = useTranslation();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const isMountedRef = useRef(false);
  const request = { account: useAccount(), services: useServices(), onProgress: reportProgress };
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: () => EXPORTERS[kind](request),
    onMutate: () => setProgress(null),
  });
  const title = t(`privacy.download.${kind}Title`);

  useEffect(() => {
    isMountedRef.current = true;
    return () => void (isMountedRef.current = false);
  }, []);

  function reportProgress(nextProgress: ExportProgress): void {
    if (!isMountedRef.current) throw new Error(`the export of ${kind} is cancelled`);
    setProgress(nextProgress);
  }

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
      {isPending && <ProgressBar fraction={progress?.fraction ?? 0} label={title} />}
      {(isPending || isSuccess) && <Typography variant="label">{describeProgress()}</Typography>}
      <InlineError error={error} />
      <Button
        label={t(`privacy.download.${kind}Action`)}
        icon="download-outline"
        variant={kind === 'records' ? 'primary' : 'soft'}
        isBusy={isPending}
        onPress={mutate}
      />
    </Card>
  );
}
