import { orderBy, query, where } from 'firebase/firestore';
import {
  getOwnPositionContract,
  getRankingFilters,
  RANKING_ORDER,
  type OwnPosition,
  type RankingScope,
} from '@/domain/points/ranking';
import { defineScores, type Score } from '@/domain/points/scores';
import { preloadUsers } from '@/features/users/services/userCache';
import type { Account } from '@/shared/account/account';
import { callFunction } from '@/shared/firebase/callFunction';
import { fetchPage, type PageCursor, type ResultPage } from '@/shared/firebase/fetchPage';
import { getCollection } from '@/shared/firebase/firestoreReads';

/** Fetches a page of scores in ranking order, and caches their users. */
export async function fetchScorePage(
  account: Account,
  scope: RankingScope,
  cursor: PageCursor,
): Promise<ResultPage<Score>> {
  const scoresQuery = query(
    getCollection(account.firebase, defineScores(scope.period)),
    ...getRankingFilters(scope).map((filter) => where(...filter)),
    ...RANKING_ORDER.map(([field, direction]) => orderBy(field, direction)),
  );
  const page = await fetchPage(scoresQuery, cursor);
  const userIds = page.items.map((score) => score.userId);
  await preloadUsers(account, userIds);
  return page;
}

export function fetchOwnPosition(
  account: Account,
  scope: RankingScope,
): Promise<OwnPosition | null> {
  return callFunction(account.firebase, getOwnPositionContract, scope);
}
