import {
  getDocsFromServer,
  limit,
  query,
  startAfter,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import { assertOnline } from '@/shared/network/connectivity';

const DEFAULT_PAGE_SIZE = 20;

/** The last document of the previous page; `null` for the first page. */
export type PageCursor = QueryDocumentSnapshot<unknown> | null;

export interface ResultPage<Item> {
  items: Item[];
  /** `null` on the last page. */
  nextCursor: PageCursor;
}

export async function fetchPage<Document>(
  source: Query<Document>,
  cursor: PageCursor,
  pageSize: number = DEFAULT_PAGE_SIZE,
): Promise<ResultPage<Document>> {
  assertOnline();
  const remainder = cursor ? query(source, startAfter(cursor)) : source;
  const { docs } = await getDocsFromServer(query(remainder, limit(pageSize)));
  return { items: docs.map((document) => document.data()), nextCursor: docs[pageSize - 1] ?? null };
}
