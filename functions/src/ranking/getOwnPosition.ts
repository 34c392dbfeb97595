import {
  getOwnPositionContract,
  getRankingFilters,
  isRanked,
  RANKING_ORDER,
  type OwnPosition,
  type RankingScope,
} from '@/domain/points/ranking';
import { defineScores, type Score } from '@/domain/points/scores';
import type { Query, Transaction } from 'firebase-admin/firestore';
import { requireProfile } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { getCollection } from '../runtime/database';
import type { ServerServices } from '../runtime/services';
import { buildCountedQuery, readBins } from './countedScores';
import { getSortKey, locateKey } from './scoreHistogram';

export const getOwnPosition = defineCallable({
  contract: getOwnPositionContract,
  checkAccess: requireProfile,
  dailyLimit: 1_000,
  // A read-only transaction reads one instant, and takes no lock.
  handle: ({ services, caller, input: scope }) =>
    services.firestore.runTransaction(
      (transaction) => readPosition(services, transaction, scope, caller.id),
      { readOnly: true },
    ),
});

/** Takes the count ahead from the histogram, and corrects it for the scores that changed since. */
async function readPosition(
  services: ServerServices,
  transaction: Transaction,
  scope: RankingScope,
  userId: string,
): Promise<OwnPosition | null> {
  const [ownSnapshot, bins] = await Promise.all([
    transaction.get(getCollection(services, defineScores(scope.period)).doc(userId)),
    readBins(services, transaction, scope),
  ]);
  const ownScore = ownSnapshot.data();
  if (!ownScore || !isRanked(ownScore, scope.prefecture)) return null;

  async function readCount(query: Query<Score>): Promise<number> {
    return (await transaction.get(query.count())).data().count;
  }

  const sortKey = getSortKey(ownScore);
  const { startKey, precedingCount } = locateKey(bins, sortKey);
  const rankedScores = buildRankingQuery(services, scope);
  const [binCount, outdatedCount, changedCount, previousSnapshot] = await Promise.all([
    readCount(buildCountedQuery(services, scope, startKey).where('countedKey', '<', sortKey)),
    readCount(
      buildCountedQuery(services, scope, '')
        .where('countedKey', '<', sortKey)
        .where('isCounted', '==', false),
    ),
    readCount(rankedScores.where('isCounted', '==', false).endBefore(ownSnapshot)),
    transaction.get(rankedScores.endBefore(ownSnapshot).limitToLast(1)),
  ]);
  const previousScore = previousSnapshot.docs[0]?.data();
  return {
    position: precedingCount + binCount - outdatedCount + changedCount + 1,
    points: ownScore.points,
    pointsBehind: previousScore ? previousScore.points - ownScore.points : null,
  };
}

function buildRankingQuery(services: ServerServices, scope: RankingScope): Query<Score> {
  let query: Query<Score> = getCollection(services, defineScores(scope.period));
  for (const filter of getRankingFilters(scope)) query = query.where(...filter);
  for (const [field, direction] of RANKING_ORDER) query = query.orderBy(field, direction);
  return query;
}
