import { MODERATION_CASES } from '@/domain/moderation/moderationCase';
import { getCaseHiddenReason } from '@/domain/moderation/visibility';
import { REPORTS } from '@/domain/safety/report';
import { USERS } from '@/domain/users/user';
import { getCollection } from '../runtime/database';
import type { Migration } from './migration';

/** Adds `orphanedReportIds` to cases, and `isHiddenByModerator` to the users whom they hide. */
export const CASE_COUNTS_MIGRATION: Migration = {
  id: 'case-counts',
  collectionId: 'moderationCases',
  batchSize: 1,
  async migrateBatch(services, transaction, [document]) {
    const moderationCase = MODERATION_CASES.schema.safeParse(document?.data()).data;
    if (!document || !moderationCase) return;
    const { reportIds, targetType, targetId } = moderationCase;
    const hiddenReason = getCaseHiddenReason(moderationCase);
    // An upgrade publishes nothing, so what reports already hide waits for its decision.
    if (hiddenReason === 'reports') return;

    const reports = await transaction.getAll(
      ...reportIds.map((id) => getCollection(services, REPORTS).doc(id)),
    );
    const orphanedReports = reports.filter((report) => report.get('reporterId') === null);
    transaction.update(document.ref, { orphanedReportIds: orphanedReports.map(({ id }) => id) });
    if (targetType === 'user' && hiddenReason === 'moderator') {
      transaction.update(getCollection(services, USERS).doc(targetId), {
        isHiddenByModerator: true,
      });
    }
  },
};
