import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '@/shared/account/account';
import { getBlockStore } from '../services/blockStore';

/** Returns the users whom the account blocks or who block it. The set changes only with them. */
export function useBlockedUserIds(): ReadonlySet<string> {
  return useStore(
    getBlockStore(useAccount()),
    useShallow((state) => state.counterpartIds),
  );
}

/** Returns the users whom the account blocks, and so can unblock. */
export function useOutgoingBlockIds(): string[] {
  return useStore(
    getBlockStore(useAccount()),
    useShallow((state) => state.outgoingIds),
  );
}
