import type { Session } from '../services/session';
import { useSession } from './useSession';

const HOME_PATHS: Record<Session['status'], string> = {
  ready: '/',
  'signed-out': '/welcome',
  'needs-profile': '/profile-setup',
  connecting: '/connecting',
  'device-rejected': '/device-rejected',
};

/** Returns the first screen that the current session may open. */
export function useHomePath(): string {
  return HOME_PATHS[useSession().status];
}
