import type { ComponentProps, ReactNode } from 'react';
import { useIsOnline } from '@/shared/network/connectivity';
import { ErrorView } from './ErrorView';

interface LoadingViewProps extends ComponentProps<typeof ErrorView> {
  skeleton: ReactNode;
}

/** Replaces content that has not loaded: `skeleton`, or an ErrorView if it cannot load. */
export function LoadingView({ skeleton, ...errorProps }: LoadingViewProps): ReactNode {
  return useIsOnline() && !errorProps.error ? skeleton : <ErrorView {...errorProps} />;
}
