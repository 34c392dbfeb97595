import { useEffect } from 'react';
import { useAccount } from '@/shared/account/account';
import { usePagedQuery, type PagedItems } from '@/shared/firebase/usePagedQuery';
import {
  fetchWalletRecords,
  type WalletListName,
  type WalletRecord,
} from '../services/walletHistory';

export const WALLET_RECORDS_KEY = ['walletRecords'];

/** Pages a list, and refetches it when `revision`, a value from a listener, changes. */
export function useWalletRecords(
  listName: WalletListName,
  revision: string | number | undefined,
): PagedItems<WalletRecord> {
  const account = useAccount();
  const records = usePagedQuery([...WALLET_RECORDS_KEY, listName], (cursor) =>
    fetchWalletRecords(account, listName, cursor),
  );

  // The clean-up also runs on unmount, after which no listener would notice a change.
  useEffect(() => {
    if (revision === undefined) return;
    return () => void account.queryClient.invalidateQueries({ queryKey: WALLET_RECORDS_KEY });
  }, [account, revision]);

  return records;
}
