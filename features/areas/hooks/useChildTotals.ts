import { useEffect } from 'react';
import type { AreaTotal } from '@/domain/areas/areaTotals';
import { useAccount } from '@/shared/account/account';
import { useIsOnline } from '@/shared/network/connectivity';
import type { PagedItems } from '@/shared/query/pagedItems';
import { restartPagedQuery, usePagedQuery } from '@/shared/query/usePagedQuery';
import { buildChildTotalsQuery } from '../services/areaRepository';

/** Returns the totals of the areas inside `parentCode`. A cached list shows while it is refetched. */
export function useChildTotals(parentCode: string | null, month: string): PagedItems<AreaTotal> {
  const account = useAccount();
  const isOnline = useIsOnline();
  const totals = usePagedQuery(buildChildTotalsQuery(account, parentCode, month));

  useEffect(() => {
    const totalsQuery = buildChildTotalsQuery(account, parentCode, month);
    if (isOnline && account.queryClient.getQueryData(totalsQuery.queryKey))
      void restartPagedQuery(account.queryClient, totalsQuery);
  }, [account, parentCode, month, isOnline]);

  // A total that falls between two requests is on both pages.
  const items = totals.items?.filter(
    ({ areaCode }, index, rows) => rows.findIndex((row) => row.areaCode === areaCode) === index,
  );
  return { ...totals, items };
}
