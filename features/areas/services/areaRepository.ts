import type { UseQueryOptions } from '@tanstack/react-query';
import { limit, orderBy, query, where } from 'firebase/firestore';
import { AREA_TOTALS, getAreaTotalId, type AreaTotal } from '@/domain/areas/areaTotals';
import { buildScoresQuery } from '@/features/ranking/services/rankingRepository';
import { userCache } from '@/features/users/services/userRepository';
import type { Account } from '@/shared/account/account';
import { fetchPage } from '@/shared/firebase/fetchPage';
import { fetchDocument, fetchDocuments, getCollection } from '@/shared/firebase/firestoreReads';
import type { PagedQuery } from '@/shared/query/usePagedQuery';

const HERO_COUNT = 3;
// One page holds all 47 prefectures.
const TOTALS_PAGE_SIZE = 50;

export const AREA_TOTAL_KEY = ['areaTotal'];
export const AREA_HEROES_KEY = ['areaHeroes'];

export type AreaFigures = Pick<AreaTotal, 'minutes' | 'postCount'>;
export const ZERO_FIGURES: AreaFigures = { minutes: 0, postCount: 0 };

/** Fetched, not live: a listener would cost a read for each post in the area. */
export function buildAreaTotalQuery(
  { firebase }: Account,
  areaCode: string,
  month: string,
): UseQueryOptions<AreaFigures> {
  const id = getAreaTotalId({ month, areaCode });
  return {
    queryKey: [...AREA_TOTAL_KEY, id],
    queryFn: async () =>
      (await fetchDocument(getCollection(firebase, AREA_TOTALS), id)) ?? ZERO_FIGURES,
    staleTime: 0,
  };
}

/** Has the ids of the first users of a prefecture's monthly ranking. */
export function buildHeroIdsQuery(
  account: Account,
  prefecture: string,
  month: string,
): UseQueryOptions<string[]> {
  return {
    queryKey: [...AREA_HEROES_KEY, prefecture, month],
    async queryFn() {
      const ranking = buildScoresQuery(account, { period: month, prefecture });
      const scores = await fetchDocuments(query(ranking, limit(HERO_COUNT)));
      const userIds = scores.map(({ userId }) => userId);
      await userCache.preloadValues(account, userIds);
      return userIds;
    },
  };
}

/** Lists the active areas directly inside `parentCode`, or inside Japan for `null`, by minutes. */
export function buildChildTotalsQuery(
  { firebase }: Account,
  parentCode: string | null,
  month: string,
): PagedQuery<AreaTotal> {
  const totals = query(
    getCollection(firebase, AREA_TOTALS),
    where('month', '==', month),
    where('parentCode', '==', parentCode),
    where('minutes', '>', 0),
    orderBy('minutes', 'desc'),
  );
  return {
    queryKey: ['childAreaTotals', parentCode, month],
    fetchItems: (cursor) => fetchPage(totals, cursor, TOTALS_PAGE_SIZE),
  };
}
