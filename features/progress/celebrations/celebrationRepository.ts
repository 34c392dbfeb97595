import { arrayUnion, doc, setDoc } from 'firebase/firestore';
import { CELEBRATIONS } from '@/domain/celebrations/celebrations';
import type { Account } from '@/shared/account/account';
import { applyDefault, getCollection, watchDocument } from '@/shared/firebase/firestoreReads';
import type { LiveQuery } from '@/shared/query/liveQuery';

const NONE_SHOWN: { shownIds: string[] } = { shownIds: [] };

export function buildCelebrationsQuery({
  firebase,
  uid,
}: Account): LiveQuery<{ shownIds: string[] }> {
  return {
    queryKey: ['celebrations'],
    subscribe: (observer) =>
      watchDocument(getCollection(firebase, CELEBRATIONS), uid, applyDefault(observer, NONE_SHOWN)),
  };
}

export function saveShownIds({ firebase, uid }: Account, celebrationIds: string[]): Promise<void> {
  const reference = doc(getCollection(firebase, CELEBRATIONS), uid);
  return setDoc(reference, { shownIds: arrayUnion(...celebrationIds) }, { merge: true });
}
