import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { buildBlocksQuery } from '@/features/safety/services/blockRepository';
import { useAccount } from '@/shared/account/account';
import { reportError } from '@/shared/errors/reportError';
import { restoreQueries, startSavingQueries } from '@/shared/query/queryPersistence';
import { useListeners } from '@/shared/query/useLiveQuery';
import { QUERY_PERSISTENCE } from '../services/persistedQueries';

/** Provides the account's query cache, and renders its children once the saved queries are restored. */
export function AccountQueryProvider({ children }: PropsWithChildren): ReactNode {
  const account = useAccount();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void restoreQueries(account, QUERY_PERSISTENCE)
      .catch((error) => reportError(error, 'restoreQueries'))
      .then(() => setIsRestored(true));
  }, [account]);
  useEffect(
    () => (isRestored ? startSavingQueries(account, QUERY_PERSISTENCE) : undefined),
    [account, isRestored],
  );
  // Nearly every screen applies the blocks, so their listener lasts as long as the session.
  useListeners([buildBlocksQuery(account)]);

  return (
    <QueryClientProvider client={account.queryClient}>{isRestored && children}</QueryClientProvider>
  );
}
