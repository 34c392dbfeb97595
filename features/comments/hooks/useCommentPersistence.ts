import { useEffect } from 'react';
import { useAccount } from '@/shared/account/account';
import { persistUnsentComments } from '../services/persistUnsentComments';

/** Keeps the account's unsent comments on the device for as long as it is mounted. */
export function useCommentPersistence(): void {
  const account = useAccount();
  useEffect(() => persistUnsentComments(account), [account]);
}
