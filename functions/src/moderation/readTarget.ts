import { COMMENTS, type Comment } from '@/domain/comments/comment';
import { EVENTS, type GroupEvent } from '@/domain/events/event';
import { POSTS, type Post } from '@/domain/posts/post';
import type { ReportTarget } from '@/domain/safety/report';
import { USERS, type User } from '@/domain/users/user';
import type { Transaction } from 'firebase-admin/firestore';
import { readDocument } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

/** The documents that a case changes. A user target has only `owner`. */
export interface TargetDocuments {
  owner: User;
  post?: Post;
  comment?: Comment;
  event?: GroupEvent;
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
  } else if (targetType === 'event') {
    content.event = await readDocument(services, transaction, EVENTS, targetId);
  }

  const authorId = (content.post ?? content.comment)?.authorId ?? content.event?.hostId;
  const ownerId = targetType === 'user' ? targetId : authorId;
  if (!ownerId) return null;
  const owner = await readDocument(services, transaction, USERS, ownerId);
  return owner && owner.status !== 'deleted' ? { ...content, owner } : null;
}
