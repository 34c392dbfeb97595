import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { createQueryClient } from '@/shared/network/createQueryClient';
import { useServices } from '@/shared/services/appServices';
import { SessionContext } from '../hooks/useSession';
import { watchSession, type Session } from '../services/watchSession';

/** Renders its children once the stored sign-in has been read. */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [session, setSession] = useState<Session>();
  // Serves the screens before sign-in. SignedInLayout provides the account's own client.
  const [queryClient] = useState(createQueryClient);

  useEffect(() => watchSession(services, setSession), [services]);

  if (!session) return null;
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
