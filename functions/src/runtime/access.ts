import { ApiError } from '@/domain/api/errors';
import { USERS, type User } from '@/domain/users/user';
import { fetchDocument } from './database';
import type { ServerServices } from './services';
import { fetchAuthUser, isSessionValid } from './sessions';

/** The verified claims of a request's ID token. */
export interface Identity {
  uid: string;
  emailVerified: boolean;
  /** The start of the session, which a token refresh does not change. */
  signedInAt: Date;
}

/** Rejects a request, or returns what its handler receives as `caller`. */
export type AccessCheck<Caller> = (
  identity: Identity | null,
  services: ServerServices,
) => Caller | Promise<Caller>;

export function allowSignedOut(): null {
  return null;
}

export function requireSignIn(identity: Identity | null): Identity {
  if (!identity) throw new ApiError('unauthenticated', 'the request has no ID token');
  return identity;
}

/** Authorises active and suspended users. An ID token outlives a deletion, so `status` decides. */
export async function requireProfile(
  identity: Identity | null,
  services: ServerServices,
): Promise<User> {
  const { uid } = requireSignIn(identity);
  const user = await fetchDocument(services, USERS, uid);
  if (!user) throw new ApiError('profile-required', `uid (${uid}) has no profile`);
  if (user.status === 'deleted') throw new ApiError('account-deleted', `uid (${uid}) is deleted`);
  return user;
}

export async function requireActiveUser(
  identity: Identity | null,
  services: ServerServices,
): Promise<User> {
  const user = await requireProfile(identity, services);
  if (user.status === 'suspended') {
    throw new ApiError('account-suspended', `uid (${user.id}) is suspended`);
  }
  return user;
}

/** An ID token outlives its revocation by up to an hour. This check costs one Auth request. */
export async function assertValidSession(
  identity: Identity | null,
  services: ServerServices,
): Promise<void> {
  const { uid, signedInAt } = requireSignIn(identity);
  if (!isSessionValid(await fetchAuthUser(services, uid), signedInAt)) {
    throw new ApiError('unauthenticated', `the session of uid (${uid}) is revoked or disabled`);
  }
}

/** Guards the callables that move money. */
export async function requireVerifiedUser(
  identity: Identity | null,
  services: ServerServices,
): Promise<User> {
  const user = await requireActiveUser(identity, services);
  if (!user.emailVerified) {
    throw new ApiError('email-required', `uid (${user.id}) has no verified e-mail address`);
  }
  await assertValidSession(identity, services);
  return user;
}

export async function requireModerator(
  identity: Identity | null,
  services: ServerServices,
): Promise<User> {
  const user = await requireActiveUser(identity, services);
  if (user.role !== 'moderator') {
    throw new ApiError('permission-denied', `role (${user.role}) is not moderator`);
  }
  return user;
}

/** Authorises an active user, and one who is still in Profile Setup. */
export async function requireNewOrActiveUser(
  identity: Identity | null,
  services: ServerServices,
): Promise<Identity> {
  const caller = requireSignIn(identity);
  const user = await fetchDocument(services, USERS, caller.uid);
  if (user && user.status !== 'active') {
    throw new ApiError(`account-${user.status}`, `uid (${user.id}) is ${user.status}`);
  }
  return caller;
}
