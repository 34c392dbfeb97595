import { useBlockedUserIds } from '@/features/safety/hooks/useBlockedUserIds';
import { useUser } from '@/features/users/hooks/useUser';
import { useAccount } from '@/shared/account/account';
import { openTipSheet, type TipTarget } from './tipSheetStore';

/** Returns a function that opens the Tip Sheet, or `null` if the recipient cannot be tipped. */
export function useTipAction(target: TipTarget): (() => void) | null {
  const account = useAccount();
  const isBlocked = useBlockedUserIds().has(target.toId);
  const acceptsTips = useUser(target.toId).data?.acceptsTips !== false;
  if (isBlocked || !acceptsTips || target.toId === account.uid) return null;
  return () => openTipSheet(account, target);
}
