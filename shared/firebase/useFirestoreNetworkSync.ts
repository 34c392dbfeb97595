import { onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import { useEffect } from 'react';
import { useServices } from '@/shared/services/appServices';
import { runAfterStartup } from '@/shared/startup/startup';

/**
 * On React Native, Firestore cannot observe the connection. Left alone, it waits out a backoff of up
 * to a minute after a reconnection, and rejects every read meanwhile.
 */
export function useFirestoreNetworkSync(): void {
  const { firebase } = useServices();
  useEffect(() => runAfterStartup(() => startNetworkSync(firebase.firestore)), [firebase]);
}

function startNetworkSync(firestore: Firestore): () => void {
  if (!onlineManager.isOnline()) void disableNetwork(firestore);
  // A listener runs before the queries that refetch on reconnect; an effect could run after them.
  const unsubscribe = onlineManager.subscribe((isOnline) => {
    void (isOnline ? enableNetwork(firestore) : disableNetwork(firestore));
  });
  return () => {
    unsubscribe();
    if (!onlineManager.isOnline()) void enableNetwork(firestore);
  };
}
