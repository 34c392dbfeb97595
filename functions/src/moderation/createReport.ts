import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '@/domain/api/errors';
import { buildReportedContent } from '@/domain/events/buildReportedContent';
import { addReportsToCase, getCaseId, MODERATION_CASES } from '@/domain/moderation/moderationCase';
import { isUserHidden } from '@/domain/moderation/visibility';
import {
  contentSnapshotSchema,
  createReportContract,
  REPORTS,
  type Report,
} from '@/domain/safety/report';
import { measureText } from '@/domain/text/userText';
import { subDays } from 'date-fns/subDays';
import type { Transaction } from 'firebase-admin/firestore';
import { requireActiveUser } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { getCollection, readDocument, runTransaction } from '../runtime/database';
import type { ServerServices } from '../runtime/services';
import { applyCase } from './applyCase';
import { readTarget, type TargetDocuments } from './readTarget';
import { saveCase } from './saveCase';

const DISMISSAL_VALIDITY_DAYS = 30;

export const createReport = defineCallable({
  contract: createReportContract,
  checkAccess: requireActiveUser,
  dailyLimit: 50,
  handle: ({ services, caller, input, markAsRetry }) =>
    runTransaction(services, async (transaction) => {
      const reports = getCollection(services, REPORTS);
      const { id = reports.doc().id, targetType, targetId, note } = input;
      const existingReport = await readDocument(services, transaction, REPORTS, id);
      if (existingReport?.reporterId === caller.id) return markAsRetry();
      if (existingReport) throw new ApiError('id-conflict', `id (${id}) has another reporter`);

      const before = await readDocument(services, transaction, MODERATION_CASES, getCaseId(input));
      const target = await readTarget(services, transaction, input);
      if (!target || !isTargetVisible(target)) {
        throw new ApiError('report-target-unavailable', `targetId (${targetId}) is not visible`);
      }
      if (target.owner.id === caller.id) {
        throw new ApiError('self-report', `targetId (${targetId}) belongs to the caller`);
      }

      const { post, comment, event, owner } = target;
      const content = event ? buildReportedContent(event) : (post ?? comment ?? owner);
      const report: Report = {
        ...input,
        id,
        reporterId: caller.id,
        ownerId: target.owner.id,
        note: measureText(note) > 0 ? note : null,
        snapshot: contentSnapshotSchema.parse({ ...content, type: targetType }),
        status: 'open',
        createdAt: services.getNow(),
      };
      const earlierReports = await transaction.get(
        reports
          .where('reporterId', '==', caller.id)
          .where('targetType', '==', targetType)
          .where('targetId', '==', targetId),
      );
      for (const earlierReport of earlierReports.docs)
        assertNotRepeated(report, earlierReport.data());

      const { ownerId, createdAt } = report;
      const isRepeated = before && (await isRecentlyDismissed(services, transaction, report));
      const addedReports = {
        targetType,
        targetId,
        ownerId,
        reportIds: [id],
        orphanedReportIds: [],
        repeatedReportIds: isRepeated ? [id] : [],
        openedAt: createdAt,
      };
      const after = addReportsToCase(before, addedReports, createdAt);
      await applyCase(services, transaction, { target, before, after });
      saveCase(services, transaction, { before, after });
      transaction.create(reports.doc(id), report);
    }),
});

function isTargetVisible({ owner, post, comment, event }: TargetDocuments): boolean {
  const content = post ?? comment ?? event;
  // A commenter must not be able to prevent a report by blocking the post's author.
  const isOnlyBlocked = comment?.status === 'hidden' && comment.hiddenReason === null;
  return !isUserHidden(owner) && (!content || content.status === 'visible' || isOnlyBlocked);
}

function assertNotRepeated(report: Report, { id, status, snapshot }: Report): void {
  if (status === 'open') throw new ApiError('already-reported', `report (${id}) is still open`);
  if (status === 'dismissed' && isDeepStrictEqual(snapshot, report.snapshot)) {
    throw new ApiError('report-dismissed', `report (${id}) on the same content was dismissed`);
  }
}

/** Tells whether a dismissal of the last 30 days covers the content in the snapshot of `report`. */
async function isRecentlyDismissed(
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
