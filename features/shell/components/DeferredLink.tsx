import { router, useSegments, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { useSession } from '@/features/auth/hooks/useSession';
import { useServices } from '@/shared/services/appServices';
import { clearDeferredLink, readDeferredLink, saveDeferredLink } from '../services/deferredLink';

/** What precedes a route: the web origin, `ichizen://`, or `exp://<host>/--/` in Expo Go. */
const LINK_PREFIX = /^(https:\/\/[^/]+\/?|[^:]+:\/*([^/]+\/--\/)?)/;

/**
 * The route guards drop a link unless the session is ready. This opens the latest such link once it
 * is, such as after a new user's Profile Setup. Render it before the navigator, whose first render
 * replaces the route that launched the app.
 */
export function DeferredLink(): ReactNode {
  const { firebase } = useServices();
  const session = useSession();
  const readyUid = session.status === 'ready' ? session.account.uid : null;
  const isReady = readyUid !== null;
  const isGuardedRoute = useSegments()[0] === '(app)';
  const href = useUnstableGlobalHref();
  const [launch] = useState({ href: isGuardedRoute && href !== '/' ? href : null, readyUid });

  useEffect(() => {
    const launchHref = launch.href;
    if (launchHref === null) return;
    if (launch.readyUid === null) return saveDeferredLink(launchHref);
    // The saved profile opens the link before Auth can report no session, or another user's.
    void firebase.auth.authStateReady().then(() => {
      if (firebase.auth.currentUser?.uid !== launch.readyUid) saveDeferredLink(launchHref);
    });
  }, [firebase, launch]);

  useEffect(() => {
    if (isReady) return undefined;
    const subscription = Linking.addEventListener('url', ({ url }) =>
      saveDeferredLink(url.replace(LINK_PREFIX, '/')),
    );
    return () => subscription.remove();
  }, [isReady]);

  // A link to an unguarded route, such as a legal page, has opened already.
  useEffect(() => {
    if (isGuardedRoute) return;
    void readDeferredLink().then((deferredHref) => {
      if (deferredHref === href) clearDeferredLink();
    });
  }, [isGuardedRoute, href]);

  useEffect(() => {
    if (readyUid === null || !isGuardedRoute) return;
    void readDeferredLink().then((deferredHref) => {
      if (deferredHref === null) return;
      const { currentUser } = firebase.auth;
      const isSessionReplaced = currentUser !== null && currentUser.uid !== readyUid;
      if (isSessionReplaced) return;
      clearDeferredLink();
      router.navigate(deferredHref, { withAnchor: true });
    });
  }, [firebase, readyUid, isGuardedRoute]);

  return null;
}
