import { useEffect } from 'react';
import { useAccount } from '@/shared/account/account';
import { waitForChanges } from './submitChange';

/** Resolves the changes whose response an earlier run did not receive. */
export function useChangeRecovery(): void {
  const account = useAccount();

  useEffect(() => {
    void waitForChanges(account);
  }, [account]);
}
