import { onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { useEffect } from 'react';
import { useServices } from '@/shared/services/appServices';

/**
 * On React Native, Firestore cannot observe the connection. Left alone, it waits out a backoff of up
 * to a minute after a reconnection, and rejects every read meanwhile.
 */
export function useFirestoreNetworkSync(): void {
  const { firestore } = useServices().firebase;

  useEffect(() => {
    if (!onlineManager.isOnline()) void disableNetwork(firestore);
    // A listener runs before the queries that refetch on reconnect; an effect could run after them.
    const unsubscribe = onlineManager.subscribe((isOnline) => {
      void (isOnline ? enableNetwork(firestore) : disableNetwork(firestore));
    });
    return () => {
      unsubscribe();
      if (!onlineManager.isOnline()) void enableNetwork(firestore);
    };
  }, [firestore]);
}
