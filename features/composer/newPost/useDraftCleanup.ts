import { useEffect } from 'react';
import { useAccount } from '@/shared/account/account';
import { reportError } from '@/shared/errors/reportError';
import { useServices } from '@/shared/services/appServices';
import { cleanUpDraftData } from './draft';

// A second run would compare the files with an outdated outbox, and remove queued photos.
const cleanedAccounts = new WeakSet();

export function useDraftCleanup(): void {
  const account = useAccount();
  const { fileStore } = useServices();

  useEffect(() => {
    if (cleanedAccounts.has(account)) return;
    cleanedAccounts.add(account);
    cleanUpDraftData(account, fileStore).catch((error: unknown) =>
      reportError(error, 'cleanUpDraftData'),
    );
  }, [account, fileStore]);
}
