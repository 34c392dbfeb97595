import { documentId, limit, query, where } from 'firebase/firestore';
import { USERS, type User } from '@/domain/users/user';
import { fetchInBatches } from '@/shared/firebase/fetchInBatches';
import type { FirebaseClients } from '@/shared/firebase/firebaseClients';
import { fetchDocument, getCollection } from '@/shared/firebase/firestoreReads';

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
