import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useAccount } from '@/shared/account/account';
import { restoreBlocks, syncBlocks } from '../services/blockStore';

/** Renders its children once the saved blocks are read, so that no cached content escapes them. */
export function BlockListLoader({ children }: PropsWithChildren): ReactNode {
  const account = useAccount();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void restoreBlocks(account).finally(() => setIsRestored(true));
  }, [account]);

  useEffect(() => (isRestored ? syncBlocks(account) : undefined), [account, isRestored]);

  return isRestored && children;
}
