import { router, useSegments, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { useSession } from '@/features/auth/hooks/useSession';

/**
 * The route guards drop the link that launched the app unless the session is ready. This opens
 * that link once it is, such as after a newcomer's Profile Setup. Render it before the navigator,
 * whose first render replaces the current route.
 */
export function DeferredLink(): ReactNode {
  const isReady = useSession().status === 'ready';
  const isGuardedRoute = useSegments()[0] === '(app)';
  const href = useUnstableGlobalHref();
  const deferredHrefRef = useRef(!isReady && isGuardedRoute && href !== '/' ? href : null);

  useEffect(() => {
    if (!isReady || !isGuardedRoute || deferredHrefRef.current === null) return;
    router.navigate(deferredHrefRef.current, { withAnchor: true });
    deferredHrefRef.current = null;
  }, [isReady, isGuardedRoute]);

  return null;
}
