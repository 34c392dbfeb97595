import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { ApiError } from '@/domain/api/errors';
import { CenteredPage } from '@/shared/components/ui/CenteredPage';
import { ErrorView } from '@/shared/components/ui/ErrorView';
import { reportError } from '@/shared/errors/reportError';
import { UiProviders } from '../components/UiProviders';

/** Replaces the root layout after a render error, so it brings its own providers. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => reportError(error, 'render'), [error]);
  const displayedError = new ApiError('internal', 'a component failed to render');

  return (
    <UiProviders>
      <CenteredPage>
        <ErrorView error={displayedError} onRetry={() => void retry()} />
      </CenteredPage>
    </UiProviders>
  );
}
