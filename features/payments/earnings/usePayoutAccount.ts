import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { PayoutAccount } from '@/domain/money/payoutAccount';
import { useAccount } from '@/shared/account/account';
import { useLiveQuery, type LiveResult } from '@/shared/query/useLiveQuery';
import { buildPayoutAccountQuery, refreshPayoutAccount } from '../wallet/walletRepository';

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
    queryFn: () => refreshPayoutAccount(account),
    enabled: isFocused && Boolean(payoutAccount.data),
    staleTime: 0,
  });

  return payoutAccount;
}
