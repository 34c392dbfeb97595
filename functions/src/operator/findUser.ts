import { idSchema } from '@/domain/documents';
import { convertToHalfWidth } from '@/domain/text/typedInput';
import { USERS, type User } from '@/domain/users/user';
import { fetchDocument } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

/** `operands` must be one uid or one verified e-mail address. */
export async function findUser(services: ServerServices, operands: string[]): Promise<User> {
  const [identifier] = operands;
  if (identifier === undefined || operands.length > 1) {
    throw new Error(`expected 1 uid or e-mail address, received ${operands.length}`);
  }
  const uid = await findUid(services, convertToHalfWidth(identifier).trim());
  const user = uid && (await fetchDocument(services, USERS, uid));
  if (!user || user.status === 'deleted') {
    throw new Error(`identifier (${identifier}) matches no profile`);
  }
  return user;
}

async function findUid({ auth }: ServerServices, identifier: string): Promise<string | undefined> {
  if (!identifier.includes('@')) return idSchema.safeParse(identifier).data;
  const { users } = await auth.getUsers([{ email: identifier.toLowerCase() }]);
  // Auth's public API lets a client put any address on its own account, unverified.
  return users.find(({ emailVerified }) => emailVerified)?.uid;
}
