import { ApiError } from '@/domain/api/errors';
import type { User } from '@/domain/users/user';
import { assertValidSession, requireActiveUser, type Identity } from '../runtime/access';
import type { ServerServices } from '../runtime/services';

export async function requireUnlinkedUser(
  identity: Identity | null,
  services: ServerServices,
): Promise<User> {
  const user = await requireActiveUser(identity, services);
  if (user.emailVerified) {
    throw new ApiError('email-already-linked', `uid (${user.id}) has a verified e-mail address`);
  }
  // Linking starts a new session, which a revoked one must not obtain.
  await assertValidSession(identity, services);
  return user;
}
