import { MODERATION_CASES } from '@/domain/moderation/moderationCase';
import { REPORTS } from '@/domain/safety/report';
import { orphanReports } from '../moderation/orphanReports';
import { getCollection } from '../runtime/database';
import { parseOrReport } from '../runtime/parseOrReport';
import { processInBatches } from '../runtime/processInBatches';
import type { ServerServices } from '../runtime/services';

// orphanReports reads and then writes, so a transaction can call it once.
const BATCH_SIZE = 1;

export function anonymizeReports(services: ServerServices, reporterId: string): Promise<void> {
  return processInBatches(
    services,
    getCollection(services, REPORTS).where('reporterId', '==', reporterId),
    async (transaction, [report]) => {
      if (!report) return;
      const { docs } = await transaction.get(
        getCollection(services, MODERATION_CASES).where('reportIds', 'array-contains', report.id),
      );
      const moderationCase = docs[0] && parseOrReport(docs[0]);
      if (moderationCase) await orphanReports(services, transaction, moderationCase, [report.id]);
      transaction.update(report.ref, { reporterId: null, note: null });
    },
    BATCH_SIZE,
  );
}
