import {
  getDocsFromServer,
  limit,
  query,
  startAfter,
  type Query,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
} from 'firebase/firestore';
import { assertOnline } from '@/shared/network/connectivity';
import { parseRows } from './firestoreReads';

export const DEFAULT_PAGE_SIZE = 20;

/** The last document of the previous page; `null` for the first page. */
export type PageCursor = QueryDocumentSnapshot<unknown> | null;

export interface ResultPage<Item, Cursor = PageCursor> {
  items: Item[];
  /** `null` on the last page. */
  nextCursor: Cursor | null;
}

export async function fetchPage<Document>(
  source: Query<Document>,
  cursor: PageCursor,
  pageSize: number = DEFAULT_PAGE_SIZE,
): Promise<ResultPage<Document>> {
  assertOnline();
  const remainder = cursor ? query(source, startAfter(cursor)) : source;
  return parsePage(await getDocsFromServer(query(remainder, limit(pageSize))), pageSize);
}

/** An unreadable document counts toward `pageSize`, so that paging continues after it. */
export function parsePage<Document>(
  snapshot: QuerySnapshot<Document>,
  pageSize: number,
): ResultPage<Document> {
  return { items: parseRows(snapshot), nextCursor: snapshot.docs[pageSize - 1] ?? null };
}
