import { useStore } from 'zustand';
import { sessionStore, type Session } from '../services/session';

const HOME_PATHS: Record<Session['status'], string> = {
  ready: '/',
  'signed-out': '/welcome',
  'needs-profile': '/profile-setup',
  connecting: '/connecting',
  'device-rejected': '/device-rejected',
};

const SIGNED_OUT_SESSION: Session = { status: 'signed-out' };

export function useSession(): Session {
  return useStore(sessionStore).session ?? SIGNED_OUT_SESSION;
}

/** Returns the first screen that the current session may open. */
export function useHomePath(): string {
  return HOME_PATHS[useSession().status];
}
