import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { refreshPayoutAccountContract, type PayoutAccount } from '@/domain/money/payoutAccount';
import { useAccount } from '@/shared/account/account';
import { callFunction } from '@/shared/firebase/callFunction';
import { useLiveQuery, type LiveResult } from '@/shared/query/useLiveQuery';
import { buildPayoutAccountQuery } from '../wallet/walletRepository';

/**
 * Subscribes to the payout account. A webhook can be late, so each return to the screen and each
 * `failedPayoutId` has Stripe rechecked.
 */
export function usePayoutAccount(failedPayoutId: string | null): LiveResult<PayoutAccount | null> {
  const account = useAccount();
  const isFocused = useIsFocused();
  const payoutAccount = useLiveQuery(buildPayoutAccountQuery(account));

  useQuery({
    queryKey: ['payoutAccountRefresh', failedPayoutId],
    queryFn: () => callFunction(account.firebase, refreshPayoutAccountContract, null),
    enabled: isFocused && Boolean(payoutAccount.data),
    staleTime: 0,
  });

  return payoutAccount;
}
