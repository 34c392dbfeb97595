import { createStore } from 'zustand';
import type { User } from '@/domain/users/user';
import type { Account } from '@/shared/account/account';

export type Session =
  | { status: 'device-rejected' }
  | { status: 'signed-out' }
  /** Signed in, and not yet known to have a profile or to lack one. */
  | { status: 'connecting'; account: Account; error?: Error; retry: () => void }
  | { status: 'needs-profile'; account: Account }
  | { status: 'ready'; account: Account; user: User };

export type SessionListener = (session: Session) => void;

/** `session` is `null` until the stored sign-in has been read. */
export const sessionStore = createStore<{ session: Session | null }>(() => ({ session: null }));
