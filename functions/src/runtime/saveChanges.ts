import { isDeepStrictEqual } from 'node:util';
import {
  FieldValue,
  type DocumentData,
  type DocumentReference,
  type Transaction,
} from 'firebase-admin/firestore';

interface DocumentEdit<Document> {
  /** The document as read in this transaction; absent if it does not exist. */
  before?: Document;
  after: Document;
}

/**
 * Writes the top-level fields in which `after` differs from `before`. Parsing drops the fields that
 * another version has added, so replacing the document with `after` would erase them.
 */
export function saveChanges<Document extends DocumentData>(
  transaction: Transaction,
  reference: DocumentReference<Document>,
  { before, after }: DocumentEdit<Document>,
): void {
  if (!before) {
    transaction.create(reference, after);
    return;
  }

  const changes: DocumentData = {};
  for (const field of Object.keys({ ...before, ...after })) {
    if (isDeepStrictEqual(before[field], after[field])) continue;
    const value: unknown = after[field];
    changes[field] = value === undefined ? FieldValue.delete() : value;
  }
  if (Object.keys(changes).length > 0) transaction.update(reference, changes);
}
