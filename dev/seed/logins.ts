import { USERS, type User } from '@/domain/users/user';
import { getCollection } from '@/functions/src/runtime/database';
import type { ServerServices } from '@/functions/src/runtime/services';

/** dev/README.md lists these. Each signs in as `<uid>@example.com`. */
const ROLES_BY_UID: Record<string, User['role']> = {
  haruka: 'member',
  takeshi: 'member',
  naomi: 'moderator',
};

/** Runs after the profiles have been written. */
export async function seedLogins(services: ServerServices): Promise<void> {
  for (const [uid, role] of Object.entries(ROLES_BY_UID)) {
    await services.auth.updateUser(uid, { email: `${uid}@example.com`, emailVerified: true });
    await getCollection(services, USERS)
      .doc(uid)
      .update({ role, emailVerified: true, isAnonymous: false });
  }
}
