import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import type { OwnPosition, RankingScope } from '@/domain/points/ranking';
import { ALL_TIME_PERIOD, getScoreListing } from '@/domain/points/scores';
import { userCache } from '@/features/users/services/userRepository';
import { useAccount } from '@/shared/account/account';
import { useCurrentUser } from '@/shared/account/currentUser';
import type { PagedItems } from '@/shared/query/pagedItems';
import type { LiveResult } from '@/shared/query/useLiveQuery';
import { usePagedQuery } from '@/shared/query/usePagedQuery';
import {
  buildRankingEntries,
  findListedPosition,
  type RankingEntry,
} from '../services/rankingEntries';
import {
  buildOwnPositionQuery,
  buildScorePagesQuery,
  OWN_POSITION_KEY,
} from '../services/rankingRepository';

interface Ranking {
  entries: PagedItems<RankingEntry>;
  ownPosition: LiveResult<OwnPosition | null>;
}

/** Loads a ranking and the signed-in user's position in it, and refreshes the two together. */
export function useRanking(scope: RankingScope): Ranking {
  const account = useAccount();
  const user = useCurrentUser();
  const { isListed, prefecture } = getScoreListing(user);
  const scores = usePagedQuery(buildScorePagesQuery(account, scope));
  // Enabling a stale query refetches it, which covers each return to the tab.
  const { data, error, refetch } = useQuery({
    ...buildOwnPositionQuery(account, scope),
    enabled: useIsFocused(),
  });

  const isAllTime = scope.period === ALL_TIME_PERIOD;
  const items = useMemo(
    () => scores.items && buildRankingEntries(scores.items, isAllTime),
    [scores.items, isAllTime],
  );

  // The clean-up runs after each change of the user's own score.
  useEffect(
    () => () => void account.queryClient.invalidateQueries({ queryKey: OWN_POSITION_KEY }),
    [account, user.totalPoints, isListed, prefecture],
  );

  return {
    ownPosition: {
      data: findListedPosition(items ?? [], account.uid) ?? data,
      error,
      retry: () => void refetch(),
    },
    entries: {
      ...scores,
      items,
      refreshItems() {
        userCache.expireValues(account);
        scores.refreshItems();
        void refetch();
      },
      retryRequest() {
        scores.retryRequest();
        if (error) void refetch();
      },
    },
  };
}
