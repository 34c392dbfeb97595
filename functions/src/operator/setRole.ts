import { idSchema } from '@/domain/documents';
import { convertToHalfWidth } from '@/domain/text/typedInput';
import { USERS, type User } from '@/domain/users/user';
import { fetchDocument, getCollection } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

/** `identifier` is a uid or a verified e-mail address. Resolves to the updated user. */
export async function setRole(
  services: ServerServices,
  identifier: string,
  role: User['role'],
): Promise<User> {
  const uid = await findUid(services, convertToHalfWidth(identifier).trim());
  const user = uid && (await fetchDocument(services, USERS, uid));
  if (!user || user.status === 'deleted') {
    throw new Error(`identifier (${identifier}) matches no profile`);
  }
  if (role === 'moderator' && !user.emailVerified) {
    throw new Error(`uid (${user.id}) needs a verified e-mail address to be a moderator`);
  }

  await getCollection(services, USERS).doc(user.id).update({ role });
  return { ...user, role };
}

async function findUid({ auth }: ServerServices, identifier: string): Promise<string | undefined> {
  if (!identifier.includes('@')) return idSchema.safeParse(identifier).data;
  const { users } = await auth.getUsers([{ email: identifier.toLowerCase() }]);
  return users[0]?.uid;
}
