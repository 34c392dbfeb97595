import { useEffect } from 'react';
import { useAccount, type Account } from '@/shared/account/account';
import { reportError } from '@/shared/errors/reportError';
import { useServices } from '@/shared/services/appServices';
import { cleanUpDraftData } from './draft';

// A second run would compare the files with an outdated outbox, and remove queued photos.
const cleanedAccounts = new WeakSet();

/** `listOtherFiles` resolves to the files that other features' drafts use. */
export function useDraftCleanup(listOtherFiles: (account: Account) => Promise<string[]>): void {
  const account = useAccount();
  const { fileStore } = useServices();

  useEffect(() => {
    if (cleanedAccounts.has(account)) return;
    cleanedAccounts.add(account);
    listOtherFiles(account)
      .then((otherNames) => cleanUpDraftData(account, fileStore, otherNames))
      .catch((error: unknown) => reportError(error, 'cleanUpDraftData'));
  }, [account, fileStore, listOtherFiles]);
}
