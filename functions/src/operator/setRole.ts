import { USERS, type User } from '@/domain/users/user';
import { getCollection } from '../runtime/database';
import type { ServerServices } from '../runtime/services';
import { findUser } from './findUser';

export async function setRole(
  services: ServerServices,
  operands: string[],
  role: User['role'],
): Promise<string> {
  const user = await findUser(services, operands);
  if (role === 'moderator' && !user.emailVerified) {
    throw new Error(`uid (${user.id}) needs a verified e-mail address to be a moderator`);
  }
  await getCollection(services, USERS).doc(user.id).update({ role });
  return `${user.displayName} (${user.id}) is now a ${role}.`;
}
