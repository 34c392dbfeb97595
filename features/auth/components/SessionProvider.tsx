import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Account } from '@/shared/account/account';
import { createQueryClient } from '@/shared/network/createQueryClient';
import { useServices } from '@/shared/services/appServices';
import { SessionContext } from '../hooks/useSession';
import type { Session } from '../services/session';
import { watchSession } from '../services/watchSession';

const REJECTED_SESSION: Session = { status: 'device-rejected' };

interface SessionProviderProps extends PropsWithChildren {
  /** Fills an account's query cache from the device, before its first screen. It must not reject. */
  restoreCache: (account: Account) => Promise<void>;
}

/** Renders its children once the stored sign-in has been read. */
export function SessionProvider({ restoreCache, children }: SessionProviderProps): ReactNode {
  const services = useServices();
  const isDeviceRejected = useIsDeviceRejected();
  const [session, setSession] = useState<Session>();
  // Serves the screens before sign-in. SignedInLayout provides the account's own client.
  const [queryClient] = useState(createQueryClient);

  // Firestore ends a rejected device's listeners, so watching starts again once it passes.
  useEffect(
    () => (isDeviceRejected ? undefined : watchSession(services, restoreCache, setSession)),
    [services, restoreCache, isDeviceRejected],
  );

  const currentSession = isDeviceRejected ? REJECTED_SESSION : session;
  if (!currentSession) return null;
  return (
    <SessionContext value={currentSession}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

/** Starts the genuine-app check ahead of the first request, and returns whether it was rejected. */
function useIsDeviceRejected(): boolean {
  const { deviceCheck } = useServices();
  useEffect(() => {
    // A rejection shows in the store. Any other failure is reported by the next request.
    deviceCheck.getToken().catch(() => undefined);
  }, [deviceCheck]);
  return useStore(deviceCheck.store, ({ isRejected }) => isRejected);
}
