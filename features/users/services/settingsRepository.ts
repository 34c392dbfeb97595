import { doc, setDoc, type PartialWithFieldValue } from 'firebase/firestore';
import { DEFAULT_SETTINGS, SETTINGS, settingsSchema, type Settings } from '@/domain/users/settings';
import type { Account } from '@/shared/account/account';
import { fetchDocument, getCollection } from '@/shared/firebase/firestoreReads';
import { assertOnline } from '@/shared/network/connectivity';
import { buildDocumentQuery, type LiveQuery } from '@/shared/query/liveQuery';
import type { PersistedQuery } from '@/shared/query/queryPersistence';

const SETTINGS_KEY = ['settings'];

export const PERSISTED_SETTINGS: PersistedQuery = {
  rootKey: SETTINGS_KEY,
  schema: settingsSchema,
  listKeys: () => [SETTINGS_KEY],
};

export function buildSettingsQuery({ firebase, uid }: Account): LiveQuery<Settings> {
  return buildDocumentQuery(firebase, SETTINGS_KEY, SETTINGS, uid, DEFAULT_SETTINGS);
}

export async function fetchSettings({ firebase, uid }: Account): Promise<Settings> {
  return (await fetchDocument(getCollection(firebase, SETTINGS), uid)) ?? DEFAULT_SETTINGS;
}

export async function saveSettings(
  { firebase, uid }: Account,
  changes: PartialWithFieldValue<Settings>,
): Promise<void> {
  assertOnline();
  await setDoc(doc(getCollection(firebase, SETTINGS), uid), changes, { merge: true });
}
