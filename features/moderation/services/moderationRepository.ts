import { getCountFromServer, limit, orderBy, query, where, type Query } from 'firebase/firestore';
import { MODERATION_CASES, type ModerationCase } from '@/domain/moderation/moderationCase';
import { REPORTS, type Report } from '@/domain/safety/report';
import { userCache } from '@/features/users/services/userRepository';
import type { Account } from '@/shared/account/account';
import { fetchInBatches } from '@/shared/firebase/fetchInBatches';
import { fetchPage, type PageCursor, type ResultPage } from '@/shared/firebase/fetchPage';
import { getCollection } from '@/shared/firebase/firestoreReads';
import { assertOnline } from '@/shared/network/connectivity';

export const moderationKeys = {
  all: ['moderation'] as const,
  queue: (status: ModerationCase['status']) => ['moderation', 'queue', status] as const,
  openCount: ['moderation', 'openCount'] as const,
};

/** The rules cap every query of cases at this size, counts included. */
export const MAX_COUNTED_CASES = 100;

export interface QueueItem extends ModerationCase {
  /** Newest first. */
  reports: Report[];
}

/** Open cases come oldest first, and resolved cases by their latest decision. */
function buildCaseQuery(
  { firebase, uid }: Account,
  status: ModerationCase['status'],
): Query<ModerationCase> {
  return query(
    getCollection(firebase, MODERATION_CASES),
    where('status', '==', status),
    where('ownerId', '!=', uid),
    status === 'open' ? orderBy('openedAt') : orderBy('updatedAt', 'desc'),
    orderBy('ownerId'),
  );
}

export async function fetchQueuePage(
  account: Account,
  status: ModerationCase['status'],
  cursor: PageCursor,
): Promise<ResultPage<QueueItem>> {
  const { items: cases, nextCursor } = await fetchPage(buildCaseQuery(account, status), cursor);
  const reportIds = cases.flatMap((item) => item.reportIds);
  const userIds = cases
    .flatMap((item) => [item.ownerId, item.moderatorId])
    .filter((id) => id !== null);
  const [reports] = await Promise.all([
    fetchReports(account, reportIds),
    userCache.preloadValues(account, userIds),
  ]);

  const items = cases.map((item) => ({
    ...item,
    reports: reports.filter((report) => item.reportIds.includes(report.id)),
  }));
  return { items, nextCursor };
}

async function fetchReports({ firebase, uid }: Account, reportIds: string[]): Promise<Report[]> {
  const reports = await fetchInBatches(reportIds, (batchIds) =>
    query(
      getCollection(firebase, REPORTS),
      where('id', 'in', batchIds),
      where('ownerId', '!=', uid),
      limit(batchIds.length),
    ),
  );
  return reports.sort((first, second) => second.createdAt.getTime() - first.createdAt.getTime());
}

export async function countOpenCases(account: Account): Promise<number> {
  assertOnline();
  const source = query(buildCaseQuery(account, 'open'), limit(MAX_COUNTED_CASES));
  return (await getCountFromServer(source)).data().count;
}
