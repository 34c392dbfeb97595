import { limit, query, where } from 'firebase/firestore';
import { isActiveModerator } from '@/domain/moderation/visibility';
import { STATISTICS, statisticsSchema, type Statistics } from '@/domain/users/statistics';
import { USERS, type User } from '@/domain/users/user';
import type { Account } from '@/shared/account/account';
import { fetchInBatches } from '@/shared/firebase/fetchInBatches';
import { getCollection, watchDocument } from '@/shared/firebase/firestoreReads';
import { defineEntityCache, type EntityCache } from '@/shared/query/entityCache';
import { buildDocumentQuery, type LiveQuery } from '@/shared/query/liveQuery';

/** Holds `null` for a user who is missing, or whom the rules hide from the account. */
export const userCache: EntityCache<User | null> = defineEntityCache('user', fetchUsers);

async function fetchUsers(account: Account, userIds: string[]): Promise<(User | null)[]> {
  // The session's listener keeps the account's own profile current.
  const viewer = userCache.getValue(account, account.uid);
  const users = getCollection(account.firebase, USERS);
  // The rules require a member's query to exclude hidden users.
  const readableUsers =
    viewer && isActiveModerator(viewer)
      ? users
      : query(users, where('status', '==', 'active'), where('isUnderReview', '==', false));
  const otherUsers = await fetchInBatches(
    userIds.filter((userId) => userId !== viewer?.id),
    (batchIds) => query(readableUsers, where('id', 'in', batchIds), limit(batchIds.length)),
  );
  return userIds.map(
    (userId) => [viewer, ...otherUsers].find((user) => user?.id === userId) ?? null,
  );
}

export function buildLiveUserQuery(account: Account, userId: string): LiveQuery<User | null> {
  return {
    ...userCache.buildQuery(account, userId),
    subscribe: (observer) =>
      watchDocument(getCollection(account.firebase, USERS), userId, observer),
    deniedData: null,
  };
}

/** Has zeros for a user without a statistics document. */
export function buildStatisticsQuery({ firebase }: Account, userId: string): LiveQuery<Statistics> {
  return buildDocumentQuery(
    firebase,
    ['statistics', userId],
    STATISTICS,
    userId,
    statisticsSchema.parse({}),
  );
}
