import type { UserRecord } from 'firebase-admin/auth';
import type { ServerServices } from './services';

export async function fetchAuthUser(
  { auth }: ServerServices,
  uid: string,
): Promise<UserRecord | undefined> {
  return (await auth.getUsers([{ uid }])).users[0];
}

/** Applies the conditions of Auth's `verifyIdToken` with `checkRevoked`. */
export function isSessionValid(authUser: UserRecord | undefined, signedInAt: Date): boolean {
  if (!authUser || authUser.disabled) return false;
  return signedInAt >= new Date(authUser.tokensValidAfterTime ?? 0);
}
