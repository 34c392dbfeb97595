import { limit, query } from 'firebase/firestore';
import { useCallback } from 'react';
import { PAYOUTS, type Payout } from '@/domain/money/payout';
import { useAccount } from '@/shared/account/account';
import { watchDocuments } from '@/shared/firebase/firestoreReads';
import {
  useSubscription,
  type Subscribe,
  type Subscription,
} from '@/shared/firebase/useSubscription';
import { buildOwnRecordsQuery } from '../wallet/walletHistory';

/** Subscribes to the newest payout, which is the only one that can be pending. */
export function useLatestPayout(): Subscription<Payout | null> {
  const account = useAccount();
  const subscribe = useCallback<Subscribe<Payout | null>>(
    ({ onValue, onError }) =>
      watchDocuments(query(buildOwnRecordsQuery(account, PAYOUTS, 'userId'), limit(1)), {
        onValue: ([payout]) => onValue(payout ?? null),
        onError,
      }),
    [account],
  );
  return useSubscription(subscribe);
}
