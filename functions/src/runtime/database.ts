import type { CollectionDefinition } from '@/domain/documents';
import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  PartialWithFieldValue,
  Query,
  QueryDocumentSnapshot,
  SetOptions,
  Transaction,
} from 'firebase-admin/firestore';
import type { ServerServices } from './services';

// The SDK's default of 5 attempts fails when a user's queued requests arrive together.
const MAX_TRANSACTION_ATTEMPTS = 10;

/** The write methods that a Transaction and a WriteBatch share. */
export interface Writer {
  create<Document>(reference: DocumentReference<Document>, data: Document): unknown;
  update<Document>(reference: DocumentReference<Document>, data: DocumentData): unknown;
  set<Document>(
    reference: DocumentReference<Document>,
    data: PartialWithFieldValue<Document>,
    options: SetOptions,
  ): unknown;
}

/** Returns a typed collection whose reads are parsed with the definition's schema. */
export function getCollection<Document extends DocumentData>(
  { firestore }: ServerServices,
  { path, schema }: CollectionDefinition<Document>,
): CollectionReference<Document> {
  return firestore.collection(path).withConverter<Document>({
    toFirestore: (document: DocumentData) => document,
    fromFirestore: (snapshot: QueryDocumentSnapshot) => schema.parse(snapshot.data()),
  });
}

export async function fetchDocument<Document extends DocumentData>(
  services: ServerServices,
  definition: CollectionDefinition<Document>,
  id: string,
): Promise<Document | undefined> {
  const snapshot = await getCollection(services, definition).doc(id).get();
  return snapshot.data();
}

/** Like fetchDocument, but locks the document until `transaction` ends. */
export async function readDocument<Document extends DocumentData>(
  services: ServerServices,
  transaction: Transaction,
  definition: CollectionDefinition<Document>,
  id: string,
): Promise<Document | undefined> {
  const snapshot = await transaction.get(getCollection(services, definition).doc(id));
  return snapshot.data();
}

export function runTransaction<Result>(
  { firestore }: ServerServices,
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return firestore.runTransaction(update, { maxAttempts: MAX_TRANSACTION_ATTEMPTS });
}

/** Runs `processBatch` in one transaction after another, until it resolves to `{ isDone: true }`. */
export async function repeatTransaction(
  services: ServerServices,
  processBatch: (transaction: Transaction) => Promise<{ isDone: boolean }>,
): Promise<void> {
  for (;;) {
    const { isDone } = await runTransaction(services, processBatch);
    if (isDone) return;
  }
}

/** Pages `query` with a cursor, without a transaction. */
export async function* fetchPages<Document>(
  query: Query<Document>,
  pageSize: number,
): AsyncGenerator<QueryDocumentSnapshot<Document>[]> {
  let pageQuery = query.limit(pageSize);
  for (;;) {
    const { docs } = await pageQuery.get();
    yield docs;
    if (docs.length < pageSize) return;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}

/** `status` is a GrpcStatus. */
export function hasGrpcStatus(error: unknown, status: number): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === status;
}
