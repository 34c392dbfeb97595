import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { OwnPosition, RankingScope } from '@/domain/points/ranking';
import { expireUsers } from '@/features/users/services/userCache';
import { useAccount } from '@/shared/account/account';
import { useCurrentUser } from '@/shared/account/currentUser';
import { usePagedQuery, type PagedItems } from '@/shared/firebase/usePagedQuery';
import { useRefetchOnFocus } from '@/shared/network/useRefetchOnFocus';
import { rankingKeys } from '../queryKeys';
import { buildRankingEntries, type RankingEntry } from '../services/rankingEntries';
import { fetchOwnPosition, fetchScorePage } from '../services/rankingRepository';

interface Ranking {
  entries: PagedItems<RankingEntry>;
  ownPosition: UseQueryResult<OwnPosition | null>;
}

/** Loads a ranking and the signed-in user's position in it, and refreshes the two together. */
export function useRanking(scope: RankingScope): Ranking {
  const account = useAccount();
  const scores = usePagedQuery(rankingKeys.scores(scope), (cursor) =>
    fetchScorePage(account, scope, cursor),
  );
  const ownPosition = useQuery({
    queryKey: rankingKeys.ownPosition(scope),
    queryFn: () => fetchOwnPosition(account, scope),
  });
  const items = useMemo(() => scores.items && buildRankingEntries(scores.items), [scores.items]);
  useRefetchOnFocus(rankingKeys.all, useCurrentUser());

  return {
    ownPosition,
    entries: {
      ...scores,
      items,
      refreshItems() {
        expireUsers(account);
        scores.refreshItems();
        void ownPosition.refetch();
      },
      retryRequest() {
        scores.retryRequest();
        if (ownPosition.isError) void ownPosition.refetch();
      },
    },
  };
}
