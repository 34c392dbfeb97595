import { defineCollection } from '@/domain/documents';
import type { RankingScope } from '@/domain/points/ranking';
import type { Score } from '@/domain/points/scores';
import { z } from 'zod';

/** Counting costs one read per 1,000 scores, and a bin holds up to about twice this many. */
const TARGET_BIN_SIZE = 2_000;
const KEY_NUMBER_LIMIT = 10 ** 14;

const binSchema = z.object({ startKey: z.string(), count: z.int() });
/** Counts the sort keys from `startKey` up to the next bin's. The first bin starts at ''. */
export type Bin = z.infer<typeof binSchema>;

/** One document for each ranking. Bins divide by sort key, not by points, so ties cannot fill one. */
export const SCORE_HISTOGRAMS = defineCollection(
  'scoreHistograms',
  z.object({ bins: z.array(binSchema) }),
);

export const EMPTY_BINS: Bin[] = [{ startKey: '', count: 0 }];

export function getHistogramId({ period, prefecture }: RankingScope): string {
  return `${period}_${prefecture ?? 'japan'}`;
}

/** Returns a unique string whose ascending order is the ranking's order. */
export function getSortKey({ points, reachedAt, userId }: Score): string {
  return `${2 * KEY_NUMBER_LIMIT - points}/${KEY_NUMBER_LIMIT + reachedAt.getTime()}/${userId}`;
}

export function incrementBin(bins: Bin[], sortKey: string, difference: 1 | -1): Bin[] {
  const target = bins.findLast(({ startKey }) => startKey <= sortKey);
  return bins.map((bin) => (bin === target ? { ...bin, count: bin.count + difference } : bin));
}

/** Returns where the bin of `sortKey` starts, and how many keys precede that bin. */
export function locateKey(
  bins: Bin[],
  sortKey: string,
): { startKey: string; precedingCount: number } {
  const precedingBins = bins.filter(({ startKey }) => startKey <= sortKey);
  const startKey = precedingBins.pop()?.startKey ?? '';
  return { startKey, precedingCount: precedingBins.reduce((sum, { count }) => sum + count, 0) };
}

/** Merges small bins and splits large ones. `fetchKey` resolves to the key `offset` after `startKey`. */
export async function rebalanceBins(
  bins: Bin[],
  fetchKey: (startKey: string, offset: number) => Promise<string>,
  targetSize: number = TARGET_BIN_SIZE,
): Promise<Bin[]> {
  const result: Bin[] = [];
  for (let { startKey, count } of bins) {
    for (; count > 2 * targetSize; count -= targetSize) {
      result.push({ startKey, count: targetSize });
      startKey = await fetchKey(startKey, targetSize);
    }
    const previousBin = result.at(-1);
    if (previousBin && previousBin.count + count <= targetSize) previousBin.count += count;
    else result.push({ startKey, count });
  }
  return result;
}
