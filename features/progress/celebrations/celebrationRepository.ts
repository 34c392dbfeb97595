import { arrayUnion, doc, setDoc } from 'firebase/firestore';
import { CELEBRATIONS } from '@/domain/celebrations/celebrations';
import type { Account } from '@/shared/account/account';
import { getCollection } from '@/shared/firebase/firestoreReads';
import { buildDocumentQuery, type LiveQuery } from '@/shared/query/liveQuery';

export function buildCelebrationsQuery({
  firebase,
  uid,
}: Account): LiveQuery<{ shownIds: string[] }> {
  return buildDocumentQuery(firebase, ['celebrations'], CELEBRATIONS, uid, { shownIds: [] });
}

export function saveShownIds({ firebase, uid }: Account, celebrationIds: string[]): Promise<void> {
  const reference = doc(getCollection(firebase, CELEBRATIONS), uid);
  return setDoc(reference, { shownIds: arrayUnion(...celebrationIds) }, { merge: true });
}
