import { createContext, use } from 'react';
import type { User } from '@/domain/users/user';

export const CurrentUserContext = createContext<User | null>(null);

/** Returns the signed-in user's live profile. For the id alone, useAccount re-renders less. */
export function useCurrentUser(): User {
  const user = use(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser was called outside CurrentUserContext');
  return user;
}
