import { z } from 'zod';
import { ApiError } from '@/domain/api/errors';
import { errorReportSchema, type ErrorReport } from '@/domain/errorReports/errorReport';
import type { DeviceStorage } from '@/shared/storage/deviceStorage';

/** Limits both the reports of one run of the app and the unsent ones. */
const MAX_REPORT_COUNT = 10;

const UNSENT_REPORTS = {
  name: 'unsent',
  version: 1,
  schema: z.lazy(() => z.array(errorReportSchema)),
};

interface ErrorReportQueue {
  /** Starts sending `report`, and resolves once it is saved. Ignores a duplicate. */
  addReport: (report: ErrorReport) => Promise<void>;
  sendReports: () => Promise<void>;
}

/** Keeps reports through a crash or an offline period. It never rejects, which would be reported. */
export function createErrorReportQueue(
  storage: DeviceStorage,
  sendReport: (report: ErrorReport) => Promise<unknown>,
): ErrorReportQueue {
  const reportKeys = new Set<string>();
  const unsentReports = storage
    .read(UNSENT_REPORTS)
    .catch(() => null)
    .then((reports) => reports ?? []);
  let isSending = false;

  function saveReports(reports: ErrorReport[]): Promise<void> {
    // While storage is full, reports are sent from memory.
    return storage.write(UNSENT_REPORTS, reports).catch(() => undefined);
  }

  async function addReport(report: ErrorReport): Promise<void> {
    const reportKey = JSON.stringify(report);
    if (reportKeys.has(reportKey) || reportKeys.size >= MAX_REPORT_COUNT) return;
    reportKeys.add(reportKey);

    const reports = await unsentReports;
    if (reports.length < MAX_REPORT_COUNT) reports.push(report);
    await saveReports(reports);
    void sendReports();
  }

  async function sendReports(): Promise<void> {
    const reports = await unsentReports;
    if (isSending) return;
    isSending = true;
    while (reports[0] && (await deliverReport(reports[0]))) {
      reports.shift();
      await saveReports(reports);
    }
    isSending = false;
  }

  /** Resolves to whether `report` leaves the queue: it was logged, or exceeds the server's limit. */
  function deliverReport(report: ErrorReport): Promise<boolean> {
    return sendReport(report).then(
      () => true,
      (error: unknown) => error instanceof ApiError && error.code === 'rate-limited',
    );
  }

  return { addReport, sendReports };
}
