import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/shared/components/ui/Button';
import { showErrorToast, showToast } from '@/shared/components/ui/toastStore';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useServices } from '@/shared/services/appServices';
import type { Progress, ProgressListener } from './mapWithProgress';
import { ProgressLine } from './ProgressLine';

type Format = 'csv' | 'pdf';
type Renderer = (onProgress: ProgressListener) => Promise<string> | string;

/** The `pdf` renderer returns HTML. */
export interface ReportFiles extends Record<Format, Renderer> {
  /** The file name without its extension. */
  baseName: string;
}

/** The footer of a report's screen. Its buttons are disabled without `files`. */
export function ExportButtons({ files }: { files: ReportFiles | null }): ReactNode {
  const { t } = useTranslation();
  const { fileSharer } = useServices();
  const [progress, setProgress] = useState<Progress | null>(null);

  async function exportFile(format: Format): Promise<void> {
    if (!files) return;
    const text = await files[format](setProgress);
    setProgress(null);
    const shareFile = format === 'csv' ? fileSharer.shareCsv : fileSharer.sharePdf;
    try {
      await shareFile(`${files.baseName}.${format}`, text);
    } catch {
      showToast(t('activityReport.exportFailed'), 'error');
    }
  }

  const { mutate, isPending, variables } = useMutation({
    mutationFn: exportFile,
    onError: showErrorToast,
    onSettled: () => setProgress(null),
  });
  const pendingFormat = isPending ? variables : null;

  return (
    <>
      {progress && <ProgressLine {...progress} label={t('activityReport.preparing')} />}
      <View className="flex-row gap-2">
        <Button
          label={t('activityReport.exportCsv')}
          variant="soft"
          isBusy={pendingFormat === 'csv'}
          isDisabled={!files || pendingFormat === 'pdf'}
          onPress={() => mutate('csv')}
          className="min-w-[32%]"
        />
        <Button
          label={t('activityReport.exportPdf')}
          icon="document-text"
          isBusy={pendingFormat === 'pdf'}
          isDisabled={!files || pendingFormat === 'csv'}
          onPress={() => mutate('pdf')}
          className="flex-1"
        />
      </View>
    </>
  );
}
