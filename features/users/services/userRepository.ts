import { limit, query, where } from 'firebase/firestore';
import { isActiveModerator } from '@/domain/moderation/visibility';
import { STATISTICS, statisticsSchema, type Statistics } from '@/domain/users/statistics';
import { USERS, type User } from '@/domain/users/user';
import type { Account } from '@/shared/account/account';
import { convertToApiError } from '@/shared/firebase/convertToApiError';
import { fetchInBatches } from '@/shared/firebase/fetchInBatches';
import type { FirebaseClients } from '@/shared/firebase/firebaseClients';
import {
  fetchDocument,
  getCollection,
  watchDocument,
  type Observer,
} from '@/shared/firebase/firestoreReads';
import { userKeys } from '../queryKeys';

/** Resolves to `null` for a user who is missing, or whom the rules hide from the account. */
export async function fetchUser(firebase: FirebaseClients, userId: string): Promise<User | null> {
  try {
    return await fetchDocument(getCollection(firebase, USERS), userId);
  } catch (error) {
    if (convertToApiError(error).code === 'permission-denied') return null;
    throw error;
  }
}

/** Leaves out hidden users unless the account is a moderator, as the rules require of a query. */
export function fetchUsers(
  { firebase, queryClient, uid }: Account,
  userIds: string[],
): Promise<User[]> {
  const viewer = queryClient.getQueryData<User>(userKeys.byId(uid));
  const users = getCollection(firebase, USERS);
  const readableUsers =
    viewer && isActiveModerator(viewer)
      ? users
      : query(users, where('status', '==', 'active'), where('isUnderReview', '==', false));
  return fetchInBatches(userIds, (batchIds) =>
    query(readableUsers, where('id', 'in', batchIds), limit(batchIds.length)),
  );
}

/** Reports zeros for a user who has no statistics document. */
export function watchStatistics(
  firebase: FirebaseClients,
  userId: string,
  { onValue, onError }: Observer<Statistics>,
): () => void {
  return watchDocument(getCollection(firebase, STATISTICS), userId, {
    onValue: (statistics) => onValue(statistics ?? statisticsSchema.parse({})),
    onError,
  });
}
