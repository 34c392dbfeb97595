import { useBlockedUserIds } from '@/features/safety/hooks/useBlockedUserIds';
import { useAccount } from '@/shared/account/account';
import { openTipSheet, type TipTarget } from './tipSheetStore';

/** Returns a function that opens the Tip Sheet, or `null` for oneself and across a block. */
export function useTipAction(target: TipTarget): (() => void) | null {
  const account = useAccount();
  const isBlocked = useBlockedUserIds().has(target.toId);
  return isBlocked || target.toId === account.uid ? null : () => openTipSheet(account, target);
}
