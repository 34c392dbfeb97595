import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { refreshPayoutAccountContract, type PayoutAccount } from '@/domain/money/payoutAccount';
import { useAccount } from '@/shared/account/account';
import { callFunction } from '@/shared/firebase/callFunction';
import { useLiveQuery, type LiveResult } from '@/shared/query/useLiveQuery';
import { buildPayoutAccountQuery } from '../wallet/walletRepository';

/** Subscribes to the payout account. Until it is enabled, each return to the screen has Stripe rechecked. */
export function usePayoutAccount(): LiveResult<PayoutAccount | null> {
  const account = useAccount();
  const isFocused = useIsFocused();
  const payoutAccount = useLiveQuery(buildPayoutAccountQuery(account));
  const status = payoutAccount.data?.status;

  useQuery({
    queryKey: ['payoutAccountRefresh'],
    queryFn: () => callFunction(account.firebase, refreshPayoutAccountContract, null),
    enabled: isFocused && (status === 'pending' || status === 'restricted'),
    staleTime: 0,
  });

  return payoutAccount;
}
