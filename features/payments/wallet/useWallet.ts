import { useCallback } from 'react';
import { buildEmptyWallet, WALLETS, type Wallet } from '@/domain/money/wallet';
import { useAccount } from '@/shared/account/account';
import { getCollection, watchDocument } from '@/shared/firebase/firestoreReads';
import {
  useSubscription,
  type Subscribe,
  type Subscription,
} from '@/shared/firebase/useSubscription';

/** Subscribes to the signed-in user's two balances. */
export function useWallet(): Subscription<Wallet> {
  const { firebase, uid } = useAccount();
  const subscribe = useCallback<Subscribe<Wallet>>(
    ({ onValue, onError }) =>
      watchDocument(getCollection(firebase, WALLETS), uid, {
        onValue: (wallet) => onValue(wallet ?? buildEmptyWallet(uid)),
        onError,
      }),
    [firebase, uid],
  );
  return useSubscription(subscribe);
}
