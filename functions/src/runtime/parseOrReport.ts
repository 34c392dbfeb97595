import type { DocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { ZodError } from 'zod';

/**
 * Like `snapshot.data()`, but logs a document that fails its schema and returns `undefined`, so that
 * it cannot stop a loop over many documents. The log names fields, and no values.
 */
export function parseOrReport<Document>(
  snapshot: DocumentSnapshot<Document>,
): Document | undefined {
  try {
    return snapshot.data();
  } catch (error) {
    if (!(error instanceof ZodError)) throw error;
    const fields = error.issues.map(({ path }) => path.join('.')).join(', ');
    logger.error(`document (${snapshot.ref.path}) has unreadable fields (${fields})`);
    return undefined;
  }
}

/** Omits the documents that are missing, or that parseOrReport cannot read. */
export function parseRows<Document>(snapshots: DocumentSnapshot<Document>[]): Document[] {
  return snapshots.flatMap((snapshot) => parseOrReport(snapshot) ?? []);
}
