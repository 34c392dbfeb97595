import { MODERATION_CASES } from '@/domain/moderation/moderationCase';
import { REPORTS } from '@/domain/safety/report';
import { orphanReports } from '../moderation/orphanReports';
import { getCollection } from '../runtime/database';
import type { Migration } from './migration';

/**
 * Stops counting the reports of accounts that are already deleted. Applying each case again also
 * sets `isHiddenByModerator` on its user.
 */
export const CASE_COUNTS_MIGRATION: Migration = {
  id: 'case-counts',
  collectionId: 'moderationCases',
  batchSize: 1,
  async migrateBatch(services, transaction, [document]) {
    const moderationCase = MODERATION_CASES.schema.safeParse(document?.data()).data;
    if (!moderationCase) return;

    const reports = await transaction.getAll(
      ...moderationCase.reportIds.map((id) => getCollection(services, REPORTS).doc(id)),
    );
    const orphanedIds = reports
      .filter((report) => report.get('reporterId') === null)
      .map(({ id }) => id);
    await orphanReports(services, transaction, moderationCase, orphanedIds);
  },
};
