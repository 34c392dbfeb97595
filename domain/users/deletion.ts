import { z } from 'zod';
import { buildNewUser, type User } from './user';

/** The `authorId` of a deleted account's post and comment tombstones. No user has this id. */
export const DELETED_AUTHOR_ID = 'deleted';

export const deleteAccountContract = {
  name: 'deleteAccount',
  // A sign-out sets `isUnlinkedOnly`, because its device may not know of a link yet.
  input: z.object({ isUnlinkedOnly: z.boolean() }).nullable(),
  output: z.null(),
};

/** Returns a profile without personal fields. It stays, so that an unexpired ID token is rejected. */
export function buildUserTombstone(id: string, deletedAt: Date): User {
  const fields = { id, displayName: '', prefecture: null, emailVerified: false };
  return { ...buildNewUser({ ...fields, createdAt: deletedAt }), status: 'deleted' };
}
