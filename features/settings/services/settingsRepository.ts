import { doc, setDoc } from 'firebase/firestore';
import { DEFAULT_SETTINGS, SETTINGS, type Settings } from '@/domain/users/settings';
import type { Account } from '@/shared/account/account';
import { getCollection, watchDocument, type Observer } from '@/shared/firebase/firestoreReads';
import { assertOnline } from '@/shared/network/connectivity';

export function watchSettings(
  { firebase, uid }: Account,
  { onValue, onError }: Observer<Settings>,
): () => void {
  return watchDocument(getCollection(firebase, SETTINGS), uid, {
    onValue: (settings) => onValue(settings ?? DEFAULT_SETTINGS),
    onError,
  });
}

export async function saveSettings(
  { firebase, uid }: Account,
  changes: Partial<Settings>,
): Promise<void> {
  assertOnline();
  await setDoc(doc(getCollection(firebase, SETTINGS), uid), changes, { merge: true });
}
