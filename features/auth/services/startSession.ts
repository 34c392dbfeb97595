import type { Account } from '@/shared/account/account';
import type { AppServices } from '@/shared/services/appServices';
import { sessionStore, type Session } from './session';
import { watchSession } from './watchSession';

/**
 * Keeps `sessionStore` current, and returns a stop function. `restoreCache` fills an account's
 * query cache before its first screen, and must not reject.
 */
export function startSession(
  services: AppServices,
  restoreCache: (account: Account) => Promise<void>,
): () => void {
  const { deviceCheck } = services;
  sessionStore.setState({ session: null });
  let stopWatching = watchSession(services, restoreCache, setSession);

  // Firestore ends a rejected device's listeners, so watching starts again once it passes.
  const unsubscribe = deviceCheck.store.subscribe(({ isRejected }, previousState) => {
    if (isRejected === previousState.isRejected) return;
    stopWatching();
    if (isRejected) setSession({ status: 'device-rejected' });
    else stopWatching = watchSession(services, restoreCache, setSession);
  });
  // A rejection shows in the store. Any other failure is reported by the next request.
  deviceCheck.getToken().catch(() => undefined);

  return () => {
    unsubscribe();
    stopWatching();
  };
}

function setSession(session: Session): void {
  sessionStore.setState({ session });
}
