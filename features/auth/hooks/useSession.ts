import { createContext, use } from 'react';
import type { Session } from '../services/session';

export const SessionContext = createContext<Session>({ status: 'signed-out' });

export function useSession(): Session {
  return use(SessionContext);
}
