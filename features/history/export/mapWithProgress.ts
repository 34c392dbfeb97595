const BATCH_SIZE = 5;

export interface Progress {
  doneCount: number;
  totalCount: number;
}

export type ProgressListener = (progress: Progress) => void;

/** Runs `fetchResult` on a few `items` at a time, and resolves to the results in order. */
export async function mapWithProgress<Item, Result>(
  items: Item[],
  fetchResult: (item: Item) => Promise<Result>,
  onProgress: ProgressListener,
): Promise<Result[]> {
  const results: Result[] = [];
  while (results.length < items.length) {
    onProgress({ doneCount: results.length, totalCount: items.length });
    const batch = items.slice(results.length, results.length + BATCH_SIZE);
    results.push(...(await Promise.all(batch.map(fetchResult))));
  }
  return results;
}
