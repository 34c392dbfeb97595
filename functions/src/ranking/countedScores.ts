import { isRanked, type RankingScope } from '@/domain/points/ranking';
import { defineScores, type Score } from '@/domain/points/scores';
import type { Query, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getCollection, readDocument } from '../runtime/database';
import type { ServerServices } from '../runtime/services';
import {
  EMPTY_BINS,
  getHistogramId,
  getSortKey,
  incrementBin,
  rebalanceBins,
  SCORE_HISTOGRAMS,
  type Bin,
} from './scoreHistogram';

/** Where the histograms count a score. A `null` key is counted nowhere. */
type CountedPosition = Pick<Score, 'countedKey' | 'countedPrefecture'>;

interface HistogramChange {
  period: string;
  removedPositions: CountedPosition[];
  addedPositions: CountedPosition[];
  targetBinSize?: number;
}

export function getCountedPosition(score: Score): CountedPosition {
  return {
    countedKey: isRanked(score, null) ? getSortKey(score) : null,
    countedPrefecture: score.prefecture,
  };
}

/** Builds the query for the scores that the histogram of `scope` counts from `startKey` on. */
export function buildCountedQuery(
  services: ServerServices,
  { period, prefecture }: RankingScope,
  startKey: string,
): Query<Score> {
  const scores = getCollection(services, defineScores(period)).where('countedKey', '>=', startKey);
  return prefecture === null ? scores : scores.where('countedPrefecture', '==', prefecture);
}

export async function readBins(
  services: ServerServices,
  transaction: Transaction,
  scope: RankingScope,
): Promise<Bin[]> {
  const histogram = await readDocument(
    services,
    transaction,
    SCORE_HISTOGRAMS,
    getHistogramId(scope),
  );
  return histogram?.bins ?? EMPTY_BINS;
}

/** Call it in the transaction that changes the scores' counted positions. It reads and then writes. */
export async function updateHistograms(
  services: ServerServices,
  transaction: Transaction,
  { period, removedPositions, addedPositions, targetBinSize }: HistogramChange,
): Promise<void> {
  const binsById = new Map<string, Bin[]>();

  // The histogram's lock also keeps its counted keys unchanged, so this query needs no lock.
  async function readBalancedBins(scope: RankingScope): Promise<Bin[]> {
    async function fetchKey(startKey: string, offset: number): Promise<string> {
      const { docs } = await buildCountedQuery(services, scope, startKey)
        .offset(offset)
        .limit(1)
        .get();
      return z.string().parse(docs[0]?.get('countedKey'));
    }
    return rebalanceBins(await readBins(services, transaction, scope), fetchKey, targetBinSize);
  }

  async function applyPosition(
    { countedKey, countedPrefecture }: CountedPosition,
    difference: 1 | -1,
  ): Promise<void> {
    if (countedKey === null) return;
    for (const prefecture of new Set([null, countedPrefecture])) {
      const id = getHistogramId({ period, prefecture });
      const bins = binsById.get(id) ?? (await readBalancedBins({ period, prefecture }));
      binsById.set(id, incrementBin(bins, countedKey, difference));
    }
  }

  for (const position of removedPositions) await applyPosition(position, -1);
  for (const position of addedPositions) await applyPosition(position, 1);
  for (const [id, bins] of binsById) {
    transaction.set(getCollection(services, SCORE_HISTOGRAMS).doc(id), { bins }, { merge: true });
  }
}
