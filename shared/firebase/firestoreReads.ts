import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  type CollectionReference,
  type DocumentData,
  type Query,
  type QuerySnapshot,
  type SnapshotMetadata,
  type Unsubscribe,
} from 'firebase/firestore';
import { idSchema, type CollectionDefinition } from '@/domain/documents';
import { reportError } from '@/shared/errors/reportError';
import { assertOnline } from '@/shared/network/connectivity';
import { convertToApiError } from './convertToApiError';
import type { FirebaseClients } from './firebaseClients';

// Offline, Firestore reads from its empty memory cache as if no document existed. Every read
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
  if (!isValidId(id)) return null;
  assertOnline();
  const snapshot = await getDocFromServer(doc(source, id));
  return snapshot.data() ?? null;
}

export async function fetchDocuments<Document>(source: Query<Document>): Promise<Document[]> {
  assertOnline();
  return parseRows(await getDocsFromServer(source));
}

export function watchDocument<Document>(
  source: CollectionReference<Document>,
  id: string,
  observer: Observer<Document | null>,
): Unsubscribe {
  if (!isValidId(id)) {
    observer.onValue(null);
    return () => undefined;
  }
  // A merge that precedes the first read appears as a document with only the merged fields.
  let isComplete = false;
  return onSnapshot(
    doc(source, id),
    { includeMetadataChanges: true },
    (snapshot) => {
      const { metadata } = snapshot;
      isComplete ||= !metadata.fromCache && !metadata.hasPendingWrites;
      if (isComplete) reportSnapshot(observer, metadata, () => snapshot.data() ?? null);
    },
    observer.onError,
  );
}

export function watchDocuments<Document>(
  source: Query<Document>,
  observer: Observer<Document[]>,
): Unsubscribe {
  return watchQuery(source, parseRows, observer);
}

export function watchQuery<Document, Value>(
  source: Query<Document>,
  parseSnapshot: (snapshot: QuerySnapshot<Document>) => Value,
  observer: Observer<Value>,
): Unsubscribe {
  return onSnapshot(
    source,
    { includeMetadataChanges: true },
    (snapshot) => reportSnapshot(observer, snapshot.metadata, () => parseSnapshot(snapshot)),
    observer.onError,
  );
}

/** Skips and reports a document that fails its schema, such as one of a later release. */
export function parseRows<Document>({ docs }: QuerySnapshot<Document>): Document[] {
  return docs.flatMap((document) => {
    try {
      return [document.data()];
    } catch {
      // The schema's own error can quote a user's text.
      reportError(new Error(`a row of (${document.ref.parent.id}) is unreadable`), 'parseRows');
      return [];
    }
  });
}

/** A deep link can carry any text as `id`. An invalid one reads as a missing document. */
function isValidId(id: string): boolean {
  return idSchema.safeParse(id).success;
}

/** An error thrown inside a listener ends the app, so one from `parseValue` goes to `onError`. */
function reportSnapshot<Value>(
  { onValue, onError }: Observer<Value>,
  { fromCache }: SnapshotMetadata,
  parseValue: () => Value,
): void {
  if (fromCache) return;
  let value: Value;
  try {
    value = parseValue();
  } catch (error) {
    return onError(convertToApiError(error));
  }
  onValue(value);
}
