import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { ErrorView } from '@/shared/components/ui/ErrorView';
import { Page } from '@/shared/components/ui/Page';
import { PageBody } from '@/shared/components/ui/PageBody';
import { UiProviders } from '../components/UiProviders';

/** Replaces the root layout after a render error, so it brings its own providers. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <UiProviders>
      <Page>
        <PageBody>
          <ErrorView error={error} onRetry={() => void retry()} />
        </PageBody>
      </Page>
    </UiProviders>
  );
}
