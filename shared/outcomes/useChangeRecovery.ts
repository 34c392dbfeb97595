import { useEffect } from 'react';
import { useAccount } from '@/shared/account/account';
import { abortChecks } from './confirmOutcome';
import { waitForChanges } from './submitChange';

/** Resolves the changes whose response an earlier run did not receive. Checks end with the session. */
export function useChangeRecovery(): void {
  const account = useAccount();

  useEffect(() => {
    void waitForChanges(account);
    return abortChecks;
  }, [account]);
}
