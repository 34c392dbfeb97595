import type { Transaction } from 'firebase-admin/firestore';
import { COMMENTS, type Comment } from '@/domain/comments/comment';
import { POSTS, type Post } from '@/domain/posts/post';
import type { ReportTarget } from '@/domain/safety/report';
import { USERS, type User } from '@/domain/users/user';
import { getCollection } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

/** The documents that a case changes. A user target has neither `post` nor `comment`. */
export interface TargetDocuments {
  owner: User;
  post?: Post;
  comment?: Comment;
}

/** Resolves to `null` if the target or its owner does not exist. */
export async function readTarget(
  services: ServerServices,
  transaction: Transaction,
  { targetType, targetId }: ReportTarget,
): Promise<TargetDocuments | null> {
  const content: Omit<TargetDocuments, 'owner'> = {};
  if (targetType === 'post') {
    content.post = (await transaction.get(getCollection(services, POSTS).doc(targetId))).data();
  } else if (targetType === 'comment') {
    const reference = getCollection(services, COMMENTS).doc(targetId);
    content.comment = (await transaction.get(reference)).data();
  }

  const ownerId = targetType === 'user' ? targetId : (content.post ?? content.comment)?.authorId;
  if (!ownerId) return null;
  const owner = (await transaction.get(getCollection(services, USERS).doc(ownerId))).data();
  return owner && owner.status !== 'deleted' ? { ...content, owner } : null;
}
