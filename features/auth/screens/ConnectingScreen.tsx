import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Logo } from '@/shared/components/brand/Logo';
import { ErrorView } from '@/shared/components/ui/ErrorView';
import { Page } from '@/shared/components/ui/Page';
import { Skeleton } from '@/shared/components/ui/Skeleton';
import { useIsOnline } from '@/shared/network/connectivity';
import { useSession } from '../hooks/useSession';

/** Shown between a sign-in and the server's response on whether the account has a profile. */
export function ConnectingScreen(): ReactNode {
  const session = useSession();
  const isOnline = useIsOnline();
  const hasFailed = session.status === 'connecting' && (session.error !== undefined || !isOnline);

  return (
    <Page>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerClassName="grow items-center justify-center"
      >
        {hasFailed ? (
          <ErrorView error={session.error} onRetry={session.retry} />
        ) : (
          <Skeleton>
            <Logo size={96} />
          </Skeleton>
        )}
      </ScrollView>
    </Page>
  );
}
