import { useEffect } from 'react';
import { useAccount, type Account } from '@/shared/account/account';
import { usePagedQuery, type PagedItems } from '@/shared/firebase/usePagedQuery';
import { fetchWalletRecords, type WalletListName, type WalletRecord } from './walletHistory';

const WALLET_RECORDS_KEY = ['walletRecords'];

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
    return () => void refetchWalletRecords(account);
  }, [account, revision]);

  return records;
}

export async function refetchWalletRecords({ queryClient }: Account): Promise<void> {
  // Awaits any request in flight, because Firestore would resolve an equal query with its result.
  await queryClient.refetchQueries(
    { queryKey: WALLET_RECORDS_KEY, fetchStatus: 'fetching' },
    { cancelRefetch: false },
  );
  await queryClient.invalidateQueries({ queryKey: WALLET_RECORDS_KEY });
}
