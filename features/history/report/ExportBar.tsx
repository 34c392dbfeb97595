import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Period } from '@/domain/history/period';
import type { Post } from '@/domain/posts/post';
import { getJstDate } from '@/domain/time/calendar';
import { useCurrentUser } from '@/shared/account/currentUser';
import { BottomBar } from '@/shared/components/ui/BottomBar';
import { Button } from '@/shared/components/ui/Button';
import { showToast } from '@/shared/components/ui/toastStore';
import { useServices } from '@/shared/services/appServices';
import { buildActivityReport } from './activityReport';
import { renderReportCsv } from './renderReportCsv';
import { renderReportHtml } from './renderReportHtml';

export function ExportBar({ period, posts }: { period: Period; posts: Post[] }): ReactNode {
  const { t } = useTranslation();
  const { fileSharer } = useServices();
  const { displayName } = useCurrentUser();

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
    <BottomBar className="flex-row">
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
    </BottomBar>
  );
}
