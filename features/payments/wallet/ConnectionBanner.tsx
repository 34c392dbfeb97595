import type { ReactNode } from 'react';
import { LoadErrorBanner } from '@/shared/components/ui/LoadErrorBanner';
import type { LiveResult } from '@/shared/query/useLiveQuery';

interface ConnectionBannerProps {
  subscriptions: LiveResult<unknown>[];
  offlineMessage: string;
}

/** Says that the device is offline or that a listener failed. Otherwise it renders nothing. */
export function ConnectionBanner({
  subscriptions,
  offlineMessage,
}: ConnectionBannerProps): ReactNode {
  const failures = subscriptions.filter(({ error }) => error);

  return (
    <LoadErrorBanner
      error={failures[0]?.error}
      onRetry={() => failures.forEach(({ retry }) => retry())}
      offlineMessage={offlineMessage}
    />
  );
}
