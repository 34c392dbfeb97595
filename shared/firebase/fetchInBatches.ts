import type { Query } from 'firebase/firestore';
import { fetchDocuments } from './firestoreReads';

const MAX_IN_FILTER_SIZE = 30;

/** Runs `buildQuery` on the distinct `ids`, in batches that fit an `in` filter. */
export async function fetchInBatches<Document>(
  ids: string[],
  buildQuery: (batchIds: string[]) => Query<Document>,
): Promise<Document[]> {
  const distinctIds = [...new Set(ids)];
  const requests: Promise<Document[]>[] = [];
  for (let start = 0; start < distinctIds.length; start += MAX_IN_FILTER_SIZE) {
    requests.push(fetchDocuments(buildQuery(distinctIds.slice(start, start + MAX_IN_FILTER_SIZE))));
  }
  return (await Promise.all(requests)).flat();
}
