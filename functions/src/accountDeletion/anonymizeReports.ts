import { isArchivedCase, MODERATION_CASES } from '@/domain/moderation/moderationCase';
import { REPORTS } from '@/domain/safety/report';
import type { Transaction } from 'firebase-admin/firestore';
import { ZodError } from 'zod';
import { applyCase } from '../moderation/applyCase';
import { readTarget } from '../moderation/readTarget';
import { saveCase } from '../moderation/saveCase';
import { getCollection } from '../runtime/database';
import { parseOrReport } from '../runtime/parseOrReport';
import { processInBatches } from '../runtime/processInBatches';
import type { ServerServices } from '../runtime/services';

// orphanReport reads and then writes, so a transaction can call it once.
const BATCH_SIZE = 1;

export function anonymizeReports(services: ServerServices, reporterId: string): Promise<void> {
  return processInBatches(
    services,
    getCollection(services, REPORTS).where('reporterId', '==', reporterId),
    async (transaction, [report]) => {
      if (!report) return;
      await orphanReport(services, transaction, report.id);
      transaction.update(report.ref, { reporterId: null, note: null });
    },
    BATCH_SIZE,
  );
}

/** Stops counting `reportId` toward hiding its target. It stays in the queue. */
async function orphanReport(
  services: ServerServices,
  transaction: Transaction,
  reportId: string,
): Promise<void> {
  const { docs } = await transaction.get(
    getCollection(services, MODERATION_CASES).where('reportIds', 'array-contains', reportId),
  );
  const before = docs[0] && parseOrReport(docs[0]);
  if (!before) return;

  const after = { ...before, orphanedReportIds: [...before.orphanedReportIds, reportId] };
  const target = await readTarget(services, transaction, before).catch(ignoreUnreadableTarget);
  if (target && !isArchivedCase(before)) {
    await applyCase(services, transaction, { target, before, after });
  }
  saveCase(services, transaction, { before, after });
}

/** An unreadable target keeps its visibility, and must not stop the deletion. */
function ignoreUnreadableTarget(error: unknown): null {
  if (error instanceof ZodError) return null;
  throw error;
}
