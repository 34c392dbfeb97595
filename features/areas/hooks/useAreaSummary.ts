import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getPrefectureCode } from '@/domain/areas/areaCode';
import { useBlockedUserIds } from '@/features/safety/hooks/useBlockedUserIds';
import { useOwnStatistics } from '@/features/users/hooks/useOwnStatistics';
import { useAccount } from '@/shared/account/account';
import { useCurrentUser } from '@/shared/account/currentUser';
import { useIsScreenActive } from '@/shared/navigation/useIsScreenActive';
import {
  AREA_HEROES_KEY,
  AREA_TOTAL_KEY,
  buildAreaTotalQuery,
  buildHeroIdsQuery,
  type AreaFigures,
} from '../services/areaRepository';

export interface AreaSummary {
  total: UseQueryResult<AreaFigures>;
  /** The prefecture's top heroes, without blocked users. */
  heroIds: string[];
  refreshSummary: () => void;
}

/** Loads an area's month. It is refetched on each return to the screen and on the member's own changes. */
export function useAreaSummary(areaCode: string, month: string): AreaSummary {
  const account = useAccount();
  const blockedIds = useBlockedUserIds();
  const { totalPoints } = useCurrentUser();
  const ownMinutes = useOwnStatistics().data?.minutes;
  const enabled = useIsScreenActive();
  const total = useQuery({ ...buildAreaTotalQuery(account, areaCode, month), enabled });
  const heroes = useQuery({
    ...buildHeroIdsQuery(account, getPrefectureCode(areaCode), month),
    enabled,
  });

  // The clean-up runs after each change of a dependency.
  useEffect(
    () => () => {
      for (const queryKey of [AREA_TOTAL_KEY, AREA_HEROES_KEY])
        void account.queryClient.invalidateQueries({ queryKey });
    },
    [account, totalPoints, ownMinutes],
  );

  return {
    total,
    heroIds: heroes.data?.filter((userId) => !blockedIds.has(userId)) ?? [],
    refreshSummary() {
      void total.refetch();
      void heroes.refetch();
    },
  };
}
