import { QueryClientProvider, useIsRestoring } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import {
  TakenAddressContext,
  type TakenAddressProps,
} from '@/features/auth/components/LinkEmailFlow';
import { useSession } from '@/features/auth/hooks/useSession';
import { TakenAddressStep } from '@/features/settings/signOut/TakenAddressStep';
import { AccountContext } from '@/shared/account/account';
import { CurrentUserContext } from '@/shared/account/currentUser';
import { SessionHosts } from '../components/SessionHosts';
import { SuspensionGuard } from '../components/SuspensionGuard';

export function SignedInLayout(): ReactNode {
  const session = useSession();
  const isRestoring = useIsRestoring();
  if (session.status !== 'ready') return null;

  return (
    <AccountContext key={session.account.uid} value={session.account}>
      <CurrentUserContext value={session.user}>
        <QueryClientProvider client={session.account.queryClient}>
          <TakenAddressContext value={renderTakenAddress}>
            <SignedInNavigator />
            {!isRestoring && <SessionHosts />}
          </TakenAddressContext>
        </QueryClientProvider>
      </CurrentUserContext>
    </AccountContext>
  );
}

function renderTakenAddress(props: TakenAddressProps): ReactNode {
  return <TakenAddressStep {...props} />;
}

function SignedInNavigator(): ReactNode {
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <SuspensionGuard routeName={route.name}>{children}</SuspensionGuard>
      )}
    >
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="new-post" options={{ animation: 'slide_from_bottom' }} />
      <Stack.Screen name="stamp-earned" options={{ animation: 'fade' }} />
      <Stack.Screen name="rank-up" options={{ animation: 'fade' }} />
    </Stack>
  );
}
