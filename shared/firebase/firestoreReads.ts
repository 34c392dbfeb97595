import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  type CollectionReference,
  type DocumentData,
  type Query,
  type Unsubscribe,
} from 'firebase/firestore';
import type { CollectionDefinition } from '@/domain/documents';
import { assertOnline } from '@/shared/network/connectivity';
import type { FirebaseClients } from './firebaseClients';

// Offline, Firestore answers from its empty memory cache as if no document existed. Every read
// goes through this module, which passes on only what the server has confirmed.

export interface Observer<Value> {
  onValue: (value: Value) => void;
  onError: (error: Error) => void;
}

/** Returns a typed collection whose reads are parsed with the definition's schema. */
export function getCollection<Document extends DocumentData>(
  { firestore }: FirebaseClients,
  { path, schema }: CollectionDefinition<Document>,
): CollectionReference<Document> {
  return collection(firestore, path).withConverter<Document>({
    toFirestore: (document: DocumentData) => document,
    fromFirestore: (snapshot) => schema.parse(snapshot.data()),
  });
}

export async function fetchDocument<Document>(
  source: CollectionReference<Document>,
  id: string,
): Promise<Document | null> {
  assertOnline();
  const snapshot = await getDocFromServer(doc(source, id));
  return snapshot.data() ?? null;
}

export async function fetchDocuments<Document>(source: Query<Document>): Promise<Document[]> {
  assertOnline();
  const snapshot = await getDocsFromServer(source);
  return snapshot.docs.map((document) => document.data());
}

export function watchDocument<Document>(
  source: CollectionReference<Document>,
  id: string,
  { onValue, onError }: Observer<Document | null>,
): Unsubscribe {
  return onSnapshot(
    doc(source, id),
    { includeMetadataChanges: true },
    (snapshot) => {
      if (!snapshot.metadata.fromCache) onValue(snapshot.data() ?? null);
    },
    onError,
  );
}

export function watchDocuments<Document>(
  source: Query<Document>,
  { onValue, onError }: Observer<Document[]>,
): Unsubscribe {
  return onSnapshot(
    source,
    { includeMetadataChanges: true },
    (snapshot) => {
      if (!snapshot.metadata.fromCache) onValue(snapshot.docs.map((document) => document.data()));
    },
    onError,
  );
}
