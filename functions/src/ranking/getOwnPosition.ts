import {
  getOwnPositionContract,
  getRankingFilters,
  RANKING_ORDER,
  type RankingScope,
} from '@/domain/points/ranking';
import { defineScores, type Score } from '@/domain/points/scores';
import type { Query } from 'firebase-admin/firestore';
import { requireProfile } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { getCollection } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

/** Counts the scores ahead of the caller's, which costs one read per 1,000 of them. */
export const getOwnPosition = defineCallable({
  contract: getOwnPositionContract,
  checkAccess: requireProfile,
  dailyLimit: 1_000,
  handle: async ({ services, caller, input: scope }) => {
    const ownSnapshot = await getCollection(services, defineScores(scope.period))
      .doc(caller.id)
      .get();
    const ownScore = ownSnapshot.data();
    if (!ownScore || !isRanked(ownScore, scope)) return null;

    const precedingQuery = buildRankingQuery(services, scope).endBefore(ownSnapshot);
    const [countSnapshot, previousSnapshot] = await Promise.all([
      precedingQuery.count().get(),
      precedingQuery.limitToLast(1).get(),
    ]);
    const previousScore = previousSnapshot.docs[0]?.data();
    return {
      position: countSnapshot.data().count + 1,
      points: ownScore.points,
      pointsBehind: previousScore ? previousScore.points - ownScore.points : null,
    };
  },
});

function isRanked(score: Score, { prefecture }: RankingScope): boolean {
  return (
    score.isListed && score.points > 0 && (prefecture === null || prefecture === score.prefecture)
  );
}

function buildRankingQuery(services: ServerServices, scope: RankingScope): Query<Score> {
  let query: Query<Score> = getCollection(services, defineScores(scope.period));
  for (const filter of getRankingFilters(scope)) query = query.where(...filter);
  for (const [field, direction] of RANKING_ORDER) query = query.orderBy(field, direction);
  return query;
}
