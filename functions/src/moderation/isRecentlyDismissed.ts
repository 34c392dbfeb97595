import { isDeepStrictEqual } from 'node:util';
import { MODERATION_CASES } from '@/domain/moderation/moderationCase';
import { REPORTS, type Report } from '@/domain/safety/report';
import { subDays } from 'date-fns/subDays';
import type { Transaction } from 'firebase-admin/firestore';
import { getCollection, readDocument } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

const DISMISSAL_VALIDITY_DAYS = 30;

/** Tells whether a dismissal of the last 30 days covers the content in the snapshot of `report`. */
export async function isRecentlyDismissed(
  services: ServerServices,
  transaction: Transaction,
  { targetType, targetId, snapshot, createdAt }: Report,
): Promise<boolean> {
  const dismissedCases = await transaction.get(
    getCollection(services, MODERATION_CASES)
      .where('targetType', '==', targetType)
      .where('targetId', '==', targetId)
      .where('decision', '==', 'dismiss'),
  );
  for (const { reportIds, updatedAt } of dismissedCases.docs.map((document) => document.data())) {
    const latestReportId = reportIds.at(-1);
    if (!latestReportId || updatedAt <= subDays(createdAt, DISMISSAL_VALIDITY_DAYS)) continue;
    const latestReport = await readDocument(services, transaction, REPORTS, latestReportId);
    if (isDeepStrictEqual(latestReport?.snapshot, snapshot)) return true;
  }
  return false;
}
