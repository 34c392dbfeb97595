import { USERS, type User } from '@/domain/users/user';
import { getCollection } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

/** Resolves to the updated user. */
export async function setRole(
  services: ServerServices,
  user: User,
  role: User['role'],
): Promise<User> {
  if (role === 'moderator' && !user.emailVerified) {
    throw new Error(`uid (${user.id}) needs a verified e-mail address to be a moderator`);
  }
  await getCollection(services, USERS).doc(user.id).update({ role });
  return { ...user, role };
}
