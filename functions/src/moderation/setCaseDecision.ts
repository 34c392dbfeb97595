import { ApiError } from '@/domain/api/errors';
import {
  MODERATION_CASES,
  setCaseDecisionContract,
  type ModerationCase,
} from '@/domain/moderation/moderationCase';
import { MODERATION_LOG } from '@/domain/moderation/moderationLog';
import { REPORTS } from '@/domain/safety/report';
import { requireModerator } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { getCollection, runTransaction } from '../runtime/database';
import { applyCase } from './applyCase';
import { readTarget } from './readTarget';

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
  handle: ({ services, caller, input: { caseId, revision, decision } }) =>
    runTransaction(services, async (transaction) => {
      const caseReference = getCollection(services, MODERATION_CASES).doc(caseId);
      const before = (await transaction.get(caseReference)).data();
      if (before?.ownerId === caller.id) {
        throw new ApiError('permission-denied', `caseId (${caseId}) concerns the caller`);
      }
      if (before?.revision !== revision) {
        throw new ApiError('case-changed', `revision (${revision}) of caseId (${caseId}) is stale`);
      }

      const now = services.getNow();
      const after: ModerationCase = {
        ...before,
        status: decision ? 'resolved' : 'open',
        decision,
        moderatorId: decision && caller.id,
        revision: revision + 1,
        updatedAt: now,
      };
      const target = await readTarget(services, transaction, before);
      const owner = target && (await applyCase(services, transaction, { target, before, after }));
      transaction.set(caseReference, after);

      const { reportIds, ownerId } = after;
      const action = decision ?? 'undo';
      for (const reportId of reportIds) {
        const reportReference = getCollection(services, REPORTS).doc(reportId);
        transaction.update(reportReference, { status: REPORT_STATUSES[action] });
      }
      transaction.create(getCollection(services, MODERATION_LOG).doc(), {
        caseId,
        reportIds,
        ownerId,
        moderatorId: caller.id,
        action,
        createdAt: now,
      });
      return { isOwnerSuspended: owner?.status === 'suspended' };
    }),
});
