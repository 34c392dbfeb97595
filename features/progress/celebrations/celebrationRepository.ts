import { arrayUnion, doc, setDoc } from 'firebase/firestore';
import { CELEBRATIONS } from '@/domain/celebrations/celebrations';
import type { Account } from '@/shared/account/account';
import { getCollection, watchDocument, type Observer } from '@/shared/firebase/firestoreReads';

export function watchShownIds(
  { firebase, uid }: Account,
  { onValue, onError }: Observer<string[]>,
): () => void {
  return watchDocument(getCollection(firebase, CELEBRATIONS), uid, {
    onValue: (record) => onValue(record?.shownIds ?? []),
    onError,
  });
}

export function saveShownId({ firebase, uid }: Account, celebrationId: string): Promise<void> {
  const reference = doc(getCollection(firebase, CELEBRATIONS), uid);
  return setDoc(reference, { shownIds: arrayUnion(celebrationId) }, { merge: true });
}
