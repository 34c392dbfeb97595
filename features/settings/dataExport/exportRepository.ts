import { query, where, type DocumentData } from 'firebase/firestore';
import type { CollectionDefinition } from '@/domain/documents';
import type { Account } from '@/shared/account/account';
import { fetchPage, type PageCursor, type ResultPage } from '@/shared/firebase/fetchPage';
import { fetchDocument, getCollection } from '@/shared/firebase/firestoreReads';

// The security rules allow a list of this size in every collection.
const PAGE_SIZE = 50;

export interface ExportContext {
  account: Pick<Account, 'firebase' | 'uid'>;
  /** Receives the size of each page. It throws to cancel the export. */
  onRecords: (recordCount: number) => void;
}

/** Fetches the document whose id is the account's uid. */
export function fetchOwnDocument<Document extends DocumentData>(
  { account }: ExportContext,
  definition: CollectionDefinition<Document>,
): Promise<Document | null> {
  return fetchDocument(getCollection(account.firebase, definition), account.uid);
}

/** Fetches every document whose `userField` is the account's uid. */
export async function fetchOwnRecords<Document extends DocumentData>(
  { account, onRecords }: ExportContext,
  definition: CollectionDefinition<Document>,
  userField: keyof Document & string,
): Promise<Document[]> {
  const collection = getCollection(account.firebase, definition);
  const ownRecords = query(collection, where(userField, '==', account.uid));
  const records: Document[] = [];
  let cursor: PageCursor = null;
  do {
    const page: ResultPage<Document> = await fetchPage(ownRecords, cursor, PAGE_SIZE);
    records.push(...page.items);
    onRecords(page.items.length);
    cursor = page.nextCursor;
  } while (cursor);
  return records;
}
