import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import {
  TakenAddressContext,
  type TakenAddressProps,
} from '@/features/auth/components/LinkEmailFlow';
import { useSession } from '@/features/auth/hooks/useSession';
import { useCommentPersistence } from '@/features/comments/hooks/useCommentPersistence';
import { useDraftCleanup } from '@/features/composer/newPost/useDraftCleanup';
import { UndoBar } from '@/features/composer/outbox/UndoBar';
import { useOutboxSender } from '@/features/composer/outbox/useOutboxSender';
import { useTickSender } from '@/features/events/checkIn/tickSender';
import { listEventDraftFiles } from '@/features/events/form/eventDraft';
import { ChallengeProgress } from '@/features/ideas/challenges/ChallengeProgress';
import { useReminders } from '@/features/ideas/reminder/useReminders';
import { useLastPostedDateSync } from '@/features/ideas/routines/useLastPostedDateSync';
import { usePush } from '@/features/notifications/push/usePush';
import { usePurchaseRecovery } from '@/features/payments/shop/usePurchaseRecovery';
import { TipSheetHost } from '@/features/payments/tips/TipSheetHost';
import { PointsToastHost } from '@/features/progress/points/PointsToastHost';
import { TakenAddressStep } from '@/features/settings/signOut/TakenAddressStep';
import { AccountContext } from '@/shared/account/account';
import { CurrentUserContext } from '@/shared/account/currentUser';
import { useChangeRecovery } from '@/shared/outcomes/useChangeRecovery';
import { AccountQueryProvider } from '../components/AccountQueryProvider';
import { SuspensionGuard } from '../components/SuspensionGuard';

export function SignedInLayout(): ReactNode {
  const session = useSession();
  if (session.status !== 'ready') return null;

  return (
    <AccountContext key={session.account.uid} value={session.account}>
      <CurrentUserContext value={session.user}>
        <AccountQueryProvider>
          <TakenAddressContext value={renderTakenAddress}>
            <SignedInNavigator />
            <PointsToastHost>
              <ChallengeProgress />
            </PointsToastHost>
            <UndoBar />
            <TipSheetHost />
            <HabitSync />
          </TakenAddressContext>
        </AccountQueryProvider>
      </CurrentUserContext>
    </AccountContext>
  );
}

function renderTakenAddress(props: TakenAddressProps): ReactNode {
  return <TakenAddressStep {...props} />;
}

/** Separate from the navigator, which must not re-render on each change of the outbox. */
function HabitSync(): null {
  useLastPostedDateSync();
  useReminders();
  return null;
}

function SignedInNavigator(): ReactNode {
  useChangeRecovery();
  useCommentPersistence();
  useDraftCleanup(listEventDraftFiles);
  useOutboxSender();
  usePurchaseRecovery();
  usePush();
  useTickSender();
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
