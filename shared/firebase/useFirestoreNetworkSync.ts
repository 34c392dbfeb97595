import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { useEffect } from 'react';
import { useIsOnline } from '@/shared/network/connectivity';
import { useServices } from '@/shared/services/appServices';

/**
 * On React Native, Firestore cannot observe the connection. Left alone, it waits out a backoff of up
 * to a minute after a reconnection, and rejects every read meanwhile.
 */
export function useFirestoreNetworkSync(): void {
  const { firestore } = useServices().firebase;
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline) return undefined;
    void disableNetwork(firestore);
    return () => void enableNetwork(firestore);
  }, [firestore, isOnline]);
}
