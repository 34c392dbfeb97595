import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCallback } from 'react';
import {
  PAYOUT_ACCOUNTS,
  refreshPayoutAccountContract,
  type PayoutAccount,
} from '@/domain/money/payoutAccount';
import { useAccount } from '@/shared/account/account';
import { callFunction } from '@/shared/firebase/callFunction';
import { getCollection, watchDocument } from '@/shared/firebase/firestoreReads';
import {
  useSubscription,
  type Subscribe,
  type Subscription,
} from '@/shared/firebase/useSubscription';

/** Subscribes to the payout account. Until it is enabled, each return to the screen has Stripe rechecked. */
export function usePayoutAccount(): Subscription<PayoutAccount | null> {
  const { firebase, uid } = useAccount();
  const isFocused = useIsFocused();
  const subscribe = useCallback<Subscribe<PayoutAccount | null>>(
    (observer) => watchDocument(getCollection(firebase, PAYOUT_ACCOUNTS), uid, observer),
    [firebase, uid],
  );
  const payoutAccount = useSubscription(subscribe);
  const status = payoutAccount.value?.status;

  useQuery({
    queryKey: ['payoutAccountRefresh'],
    queryFn: () => callFunction(firebase, refreshPayoutAccountContract, null),
    enabled: isFocused && (status === 'pending' || status === 'restricted'),
    staleTime: 0,
  });

  return payoutAccount;
}
