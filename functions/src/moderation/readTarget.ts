import { COMMENTS, type Comment } from '@/domain/comments/comment';
import { POSTS, type Post } from '@/domain/posts/post';
import type { ReportTarget } from '@/domain/safety/report';
import { USERS, type User } from '@/domain/users/user';
import type { Transaction } from 'firebase-admin/firestore';
import { readDocument } from '../runtime/database';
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
    content.post = await readDocument(services, transaction, POSTS, targetId);
  } else if (targetType === 'comment') {
    content.comment = await readDocument(services, transaction, COMMENTS, targetId);
  }

  const ownerId = targetType === 'user' ? targetId : (content.post ?? content.comment)?.authorId;
  if (!ownerId) return null;
  const owner = await readDocument(services, transaction, USERS, ownerId);
  return owner && owner.status !== 'deleted' ? { ...content, owner } : null;
}
