import { resolveVisibility } from '@/domain/moderation/visibility';
import type { Visibility } from '@/domain/moderation/visibilitySchema';
import { USERS, type User } from '@/domain/users/user';
import type { Transaction } from 'firebase-admin/firestore';
import { readDocument } from '../runtime/database';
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
  const currentAuthor = await readDocument(services, transaction, USERS, author.id);
  return resolveVisibility(currentAuthor ?? author);
}
