import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Period } from '@/domain/history/period';
import type { Post } from '@/domain/posts/post';
import { getJstDate } from '@/domain/time/calendar';
import { useCurrentUser } from '@/shared/account/currentUser';
import { Button } from '@/shared/components/ui/Button';
import { showToast } from '@/shared/components/ui/toastStore';
import { useServices } from '@/shared/services/appServices';
import { buildActivityReport } from '../services/activityReport';
import { renderReportCsv } from '../services/renderReportCsv';
import { renderReportHtml } from '../services/renderReportHtml';

export function ExportBar({ period, posts }: { period: Period; posts: Post[] }): ReactNode {
  const { t } = useTranslation();
  const { fileSharer } = useServices();
  const { displayName } = useCurrentUser();
  const paddingBottom = useSafeAreaInsets().bottom + 12;

  function exportReport(format: 'csv' | 'pdf'): Promise<void> {
    const report = buildActivityReport(period, posts);
    const fileName = `${report.baseName}.${format}`;
    if (format === 'csv') return fileSharer.shareCsv(fileName, renderReportCsv(report));
    const issueDate = getJstDate(new Date());
    return fileSharer.sharePdf(fileName, renderReportHtml(report, { displayName, issueDate }));
  }

  const { mutate, isPending, variables } = useMutation({
    mutationFn: exportReport,
    onError: () => showToast(t('activityReport.exportFailed'), 'error'),
  });
  const pendingFormat = isPending ? variables : null;

  return (
    <View
      className="flex-row gap-2 border-t border-border bg-surface px-4 pt-3"
      style={{ paddingBottom }}
    >
      <Button
        label={t('activityReport.exportCsv')}
        variant="soft"
        isBusy={pendingFormat === 'csv'}
        isDisabled={pendingFormat === 'pdf'}
        onPress={() => mutate('csv')}
        className="flex-1"
      />
      <Button
        label={t('activityReport.exportPdf')}
        isBusy={pendingFormat === 'pdf'}
        isDisabled={pendingFormat === 'csv'}
        onPress={() => mutate('pdf')}
        className="flex-1"
      />
    </View>
  );
}
