import type { PropsWithChildren, ReactNode } from 'react';
import { SuspendedScreen } from '@/features/settings/screens/SuspendedScreen';
import { useCurrentUser } from '@/shared/account/currentUser';

/** The first segment of each route that a suspended user can still open. */
const ALLOWED_ROUTES = ['about', 'delete-account'];

/** Wraps each signed-in screen, so that no link or notification leads around a suspension. */
export function SuspensionGuard({
  routeName,
  children,
}: PropsWithChildren<{ routeName: string }>): ReactNode {
  const isSuspended = useCurrentUser().status === 'suspended';
  const isAllowed = ALLOWED_ROUTES.some((name) => routeName.split('/')[0] === name);
  return isSuspended && !isAllowed ? <SuspendedScreen /> : children;
}
