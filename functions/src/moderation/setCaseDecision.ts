import { ApiError } from '@/domain/api/errors';
import {
  addReportsToCase,
  getCaseId,
  isArchivedCase,
  MODERATION_CASES,
  setCaseDecisionContract,
  type ModerationCase,
} from '@/domain/moderation/moderationCase';
import { MODERATION_LOG } from '@/domain/moderation/moderationLog';
import { REPORTS } from '@/domain/safety/report';
import { USERS } from '@/domain/users/user';
import { requireModerator } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { getCollection, readDocument, runTransaction } from '../runtime/database';
import { applyCase } from './applyCase';
import { readTarget } from './readTarget';
import { saveCase } from './saveCase';

const REPORT_STATUSES = {
  dismiss: 'dismissed',
  hide: 'actioned',
  suspend: 'actioned',
  undo: 'open',
} as const;

export const setCaseDecision = defineCallable({
  contract: setCaseDecisionContract,
  checkAccess: requireModerator,
  dailyLimit: 2_000,
  handle: ({ services, caller, input: { caseId, revision, decision, requestId }, markAsRetry }) =>
    runTransaction(services, async (transaction) => {
      const log = getCollection(services, MODERATION_LOG);
      const logReference = requestId ? log.doc(requestId) : log.doc();
      const logEntry = (await transaction.get(logReference)).data();
      if (logEntry) {
        markAsRetry();
        const user = await readDocument(services, transaction, USERS, logEntry.ownerId);
        return { isOwnerSuspended: user?.status === 'suspended' };
      }

      const caseReference = getCollection(services, MODERATION_CASES).doc(caseId);
      const selectedCase = (await transaction.get(caseReference)).data();
      if (selectedCase?.ownerId === caller.id) {
        throw new ApiError('permission-denied', `caseId (${caseId}) concerns the caller`);
      }
      if (selectedCase?.revision !== revision) {
        throw new ApiError('case-changed', `revision (${revision}) of caseId (${caseId}) is stale`);
      }
      const isArchived = isArchivedCase(selectedCase);
      if (isArchived && decision) {
        throw new ApiError('case-changed', `caseId (${caseId}) is archived and can only be undone`);
      }

      // Undoing an archived dismissal moves its reports to the target's current case, and makes
      // the reports that it covered count.
      const now = services.getNow();
      const before = isArchived
        ? await readDocument(services, transaction, MODERATION_CASES, getCaseId(selectedCase))
        : selectedCase;
      const after: ModerationCase = isArchived
        ? { ...addReportsToCase(before, selectedCase, now), repeatedReportIds: [] }
        : {
            ...selectedCase,
            status: decision ? 'resolved' : 'open',
            decision,
            moderatorId: decision && caller.id,
            revision: revision + 1,
            updatedAt: now,
          };
      const target = await readTarget(services, transaction, after);
      const owner = target && (await applyCase(services, transaction, { target, before, after }));
      saveCase(services, transaction, { before, after });
      if (isArchived) transaction.delete(caseReference);

      const { reportIds, ownerId } = selectedCase;
      for (const reportId of reportIds) {
        const reportReference = getCollection(services, REPORTS).doc(reportId);
        transaction.update(reportReference, { status: REPORT_STATUSES[after.decision ?? 'undo'] });
      }
      transaction.create(logReference, {
        caseId: after.id,
        reportIds,
        ownerId,
        moderatorId: caller.id,
        action: decision ?? 'undo',
        createdAt: now,
      });
      return { isOwnerSuspended: owner?.status === 'suspended' };
    }),
});
