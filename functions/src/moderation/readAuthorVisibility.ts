import type { Transaction } from 'firebase-admin/firestore';
import { resolveVisibility, type Visibility } from '@/domain/moderation/visibility';
import { USERS, type User } from '@/domain/users/user';
import { getCollection } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

/**
 * Returns the visibility of a new post or comment by `author`. Reading the author again in
 * `transaction` keeps the content from committing as visible after syncAuthorVisibility has run.
 */
export async function readAuthorVisibility(
  services: ServerServices,
  transaction: Transaction,
  author: User,
): Promise<Visibility> {
  const snapshot = await transaction.get(getCollection(services, USERS).doc(author.id));
  return resolveVisibility(snapshot.data() ?? author);
}
