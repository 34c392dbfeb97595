import type { ReactNode } from 'react';
import { Logo } from '@/shared/components/brand/Logo';
import { CenteredPage } from '@/shared/components/ui/CenteredPage';
import { ErrorView } from '@/shared/components/ui/ErrorView';
import { Skeleton } from '@/shared/components/ui/Skeleton';
import { useIsOnline } from '@/shared/network/connectivity';
import { useSession } from '../hooks/useSession';

/** Shown between a sign-in and the server's response on whether the account has a profile. */
export function ConnectingScreen(): ReactNode {
  const session = useSession();
  const isOnline = useIsOnline();
  const hasFailed = session.status === 'connecting' && (session.error !== undefined || !isOnline);

  return (
    <CenteredPage>
      {hasFailed ? (
        <ErrorView error={session.error} onRetry={session.retry} />
      ) : (
        <Skeleton className="items-center">
          <Logo size={96} />
        </Skeleton>
      )}
    </CenteredPage>
  );
}
