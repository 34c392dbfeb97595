import { onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';

/**
 * On React Native, Firestore cannot observe the connection. By default, it waits for a backoff of up
 * to a minute after a reconnection, and rejects every read meanwhile. Returns a stop function.
 */
export function startFirestoreNetworkSync(firestore: Firestore): () => void {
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
