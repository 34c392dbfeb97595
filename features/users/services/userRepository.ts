import { documentId, limit, query, where } from 'firebase/firestore';
import { STATISTICS, statisticsSchema, type Statistics } from '@/domain/users/statistics';
import { USERS, type User } from '@/domain/users/user';
import { fetchInBatches } from '@/shared/firebase/fetchInBatches';
import type { FirebaseClients } from '@/shared/firebase/firebaseClients';
import {
  fetchDocument,
  getCollection,
  watchDocument,
  type Observer,
} from '@/shared/firebase/firestoreReads';

export function fetchUser(firebase: FirebaseClients, userId: string): Promise<User | null> {
  return fetchDocument(getCollection(firebase, USERS), userId);
}

export function fetchUsers(firebase: FirebaseClients, userIds: string[]): Promise<User[]> {
  return fetchInBatches(userIds, (batchIds) =>
    query(
      getCollection(firebase, USERS),
      where(documentId(), 'in', batchIds),
      limit(batchIds.length),
    ),
  );
}

/** Reports zeros for a user who has no statistics document, such as a deleted one. */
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
