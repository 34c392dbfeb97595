import { router, useSegments, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { useSession } from '@/features/auth/hooks/useSession';

/** What precedes a route: the web origin, `ichizen://`, or `exp://<host>/--/` in Expo Go. */
const LINK_PREFIX = /^(https:\/\/[^/]+\/?|[^:]+:\/*([^/]+\/--\/)?)/;

/**
 * The route guards drop a link unless the session is ready. This opens the latest such link once it
 * is, such as after a new user's Profile Setup. Render it before the navigator, whose first render
 * replaces the route that launched the app.
 */
export function DeferredLink(): ReactNode {
  const isReady = useSession().status === 'ready';
  const isGuardedRoute = useSegments()[0] === '(app)';
  const href = useUnstableGlobalHref();
  const deferredHrefRef = useRef(!isReady && isGuardedRoute && href !== '/' ? href : null);

  useEffect(() => {
    if (isReady) return undefined;
    const subscription = Linking.addEventListener('url', ({ url }) => {
      deferredHrefRef.current = url.replace(LINK_PREFIX, '/');
    });
    return () => subscription.remove();
  }, [isReady]);

  // A link to an unguarded route, such as a legal page, has opened already.
  useEffect(() => {
    if (!isGuardedRoute && href === deferredHrefRef.current) deferredHrefRef.current = null;
  }, [isGuardedRoute, href]);

  useEffect(() => {
    if (!isReady || !isGuardedRoute || deferredHrefRef.current === null) return;
    router.navigate(deferredHrefRef.current, { withAnchor: true });
    deferredHrefRef.current = null;
  }, [isReady, isGuardedRoute]);

  return null;
}
