import type { HeroRow } from '@/domain/points/ledger';
import { useAccount } from '@/shared/account/account';
import { useCurrentUser } from '@/shared/account/currentUser';
import { usePagedQuery, type PagedItems } from '@/shared/firebase/usePagedQuery';
import { useRefetchOnFocus } from '@/shared/network/useRefetchOnFocus';
import { fetchHeroRows } from './pointHistoryRepository';
import { pointKeys } from './queryKeys';

export function usePointHistory(): PagedItems<HeroRow> {
  const account = useAccount();
  const rows = usePagedQuery(pointKeys.history, (cursor) => fetchHeroRows(account, cursor));
  useRefetchOnFocus(pointKeys.history, useCurrentUser().totalPoints);
  return rows;
}
