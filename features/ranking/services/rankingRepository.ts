import type { UseQueryOptions } from '@tanstack/react-query';
import { max } from 'date-fns/max';
import { endAt, limit, orderBy, query, where, type Query } from 'firebase/firestore';
import {
  getOwnPositionContract,
  getRankingFilters,
  RANKING_ORDER,
  type OwnPosition,
  type RankingScope,
} from '@/domain/points/ranking';
import { defineScores, type Score } from '@/domain/points/scores';
import { userCache } from '@/features/users/services/userRepository';
import type { Account } from '@/shared/account/account';
import { callFunction } from '@/shared/firebase/callFunction';
import { fetchPage, type PageCursor, type ResultPage } from '@/shared/firebase/fetchPage';
import { fetchDocuments, getCollection } from '@/shared/firebase/firestoreReads';
import { restartPagedQuery, type PagedData, type PagedQuery } from '@/shared/query/usePagedQuery';

// The largest list of scores that the security rules allow.
const MAX_CHANGED_SCORE_COUNT = 50;

export const OWN_POSITION_KEY = ['ownPosition'];

/** A page after the first also has the scores that have moved into the earlier pages. */
export function buildScorePagesQuery(account: Account, scope: RankingScope): PagedQuery<Score> {
  return {
    queryKey: ['scores', scope],
    fetchItems: (cursor) => fetchScorePage(account, scope, cursor),
  };
}

/** Each fetch also updates the loaded scores, so that the list and the position agree. */
export function buildOwnPositionQuery(
  account: Account,
  scope: RankingScope,
): UseQueryOptions<OwnPosition | null> {
  return {
    queryKey: [...OWN_POSITION_KEY, scope],
    async queryFn() {
      const pagesState = account.queryClient.getQueryState(
        buildScorePagesQuery(account, scope).queryKey,
      );
      const hasOlderPages = pagesState?.data !== undefined && pagesState.fetchStatus === 'idle';
      const ownPosition = await callFunction(account.firebase, getOwnPositionContract, scope);
      if (hasOlderPages) await updateLoadedScores(account, scope, ownPosition);
      return ownPosition;
    },
  };
}

export function buildScoresQuery({ firebase }: Account, scope: RankingScope): Query<Score> {
  return query(
    getCollection(firebase, defineScores(scope.period)),
    ...getRankingFilters(scope).map((filter) => where(...filter)),
    ...RANKING_ORDER.map(([field, direction]) => orderBy(field, direction)),
  );
}

function getLoadedPages(account: Account, scope: RankingScope): ResultPage<Score>[] {
  const { queryKey } = buildScorePagesQuery(account, scope);
  return account.queryClient.getQueryData<PagedData<Score>>(queryKey)?.pages ?? [];
}

async function fetchScorePage(
  account: Account,
  scope: RankingScope,
  cursor: PageCursor,
): Promise<ResultPage<Score>> {
  const page = await fetchPage(buildScoresQuery(account, scope), cursor);
  const changedScores = cursor ? await fetchChangedScores(account, scope) : [];
  const items = [...page.items, ...changedScores];
  await preloadUsers(account, items);
  return { ...page, items };
}

/** Fetches the scores in the loaded range that are newer than every loaded one. */
function fetchChangedScores(account: Account, scope: RankingScope): Promise<Score[]> {
  const pages = getLoadedPages(account, scope);
  const latestChange = max(pages.flatMap((page) => page.items).map((score) => score.reachedAt));
  const changedScores = query(
    buildScoresQuery(account, scope),
    where('reachedAt', '>', latestChange),
    limit(MAX_CHANGED_SCORE_COUNT),
  );
  const endCursor = pages.at(-1)?.nextCursor;
  return fetchDocuments(endCursor ? query(changedScores, endAt(endCursor)) : changedScores);
}

/** Refetches a single page. Several pages receive only their changes, unless those are too many. */
async function updateLoadedScores(
  account: Account,
  scope: RankingScope,
  ownPosition: OwnPosition | null,
): Promise<void> {
  const { queryClient, uid } = account;
  const pagesQuery = buildScorePagesQuery(account, scope);
  if (getLoadedPages(account, scope).length <= 1) return restartPagedQuery(queryClient, pagesQuery);

  const changedScores = await fetchChangedScores(account, scope);
  if (changedScores.length === MAX_CHANGED_SCORE_COUNT)
    return restartPagedQuery(queryClient, pagesQuery);
  await preloadUsers(account, changedScores);

  // The account's own score may have fallen out of the loaded range.
  const isCurrent = (score: Score): boolean =>
    score.userId !== uid || score.points === ownPosition?.points;
  const pages = getLoadedPages(account, scope).map((page, index) => ({
    ...page,
    items: [...page.items.filter(isCurrent), ...(index === 0 ? changedScores : [])],
  }));
  queryClient.setQueryData<PagedData<Score>>(
    pagesQuery.queryKey,
    (data) => data && { ...data, pages },
  );
}

function preloadUsers(account: Account, scores: Score[]): Promise<unknown> {
  const userIds = scores.map((score) => score.userId);
  return userCache.preloadValues(account, userIds);
}
