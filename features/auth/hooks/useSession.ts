import { createContext, use } from 'react';
import type { Session } from '../services/session';

const HOME_PATHS: Record<Session['status'], string> = {
  ready: '/',
  'signed-out': '/welcome',
  'needs-profile': '/profile-setup',
  connecting: '/connecting',
  'device-rejected': '/device-rejected',
};

export const SessionContext = createContext<Session>({ status: 'signed-out' });

export function useSession(): Session {
  return use(SessionContext);
}

/** Returns the first screen that the current session may open. */
export function useHomePath(): string {
  return HOME_PATHS[useSession().status];
}
