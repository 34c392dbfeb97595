import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession } from '@/features/auth/hooks/useSession';
import { useCommentPersistence } from '@/features/comments/hooks/useCommentPersistence';
import { useDraftCleanup } from '@/features/composer/hooks/useDraftCleanup';
import { SuspensionGuard } from '@/features/moderation/components/SuspensionGuard';
import { useOutboxSender } from '@/features/outbox/hooks/useOutboxSender';
import { usePush } from '@/features/push/hooks/usePush';
import { BlockListLoader } from '@/features/safety/components/BlockListLoader';
import { PurchaseRecovery } from '@/features/shop/components/PurchaseRecovery';
import { TipSheetHost } from '@/features/tips/components/TipSheetHost';
import { AccountContext } from '@/shared/account/account';
import { CurrentUserContext } from '@/shared/account/currentUser';

export function SignedInLayout(): ReactNode {
  const session = useSession();
  if (session.status !== 'ready') return null;

  return (
    <AccountContext key={session.account.uid} value={session.account}>
      <CurrentUserContext value={session.user}>
        <QueryClientProvider client={session.account.queryClient}>
          <BlockListLoader>
            <SignedInNavigator />
            <PurchaseRecovery />
            <TipSheetHost />
          </BlockListLoader>
        </QueryClientProvider>
      </CurrentUserContext>
    </AccountContext>
  );
}

function SignedInNavigator(): ReactNode {
  useCommentPersistence();
  useDraftCleanup();
  useOutboxSender();
  usePush();
  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <SuspensionGuard routeName={route.name}>{children}</SuspensionGuard>
      )}
    >
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="new-post" options={{ animation: 'slide_from_bottom' }} />
      <Stack.Screen name="rank-up" options={{ animation: 'fade' }} />
    </Stack>
  );
}
