import { ApiError } from '@/domain/api/errors';
import { BLOCKS, getBlockId } from '@/domain/safety/block';
import { FieldPath, type Transaction } from 'firebase-admin/firestore';
import { getCollection } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

/** Tells whether either user blocks the other. One query costs one read; two gets cost two. */
export async function hasBlockBetween(
  services: ServerServices,
  userId: string,
  otherUserId: string,
  transaction?: Transaction,
): Promise<boolean> {
  const blockIds = [getBlockId(userId, otherUserId), getBlockId(otherUserId, userId)];
  const query = getCollection(services, BLOCKS).where(FieldPath.documentId(), 'in', blockIds);
  const blocks = await (transaction ? transaction.get(query) : query.get());
  return !blocks.empty;
}

export async function assertNotBlocked(
  services: ServerServices,
  userId: string,
  otherUserId: string,
  transaction?: Transaction,
): Promise<void> {
  if (await hasBlockBetween(services, userId, otherUserId, transaction)) {
    throw new ApiError(
      'blocked',
      `userId (${userId}) and otherUserId (${otherUserId}) have a block`,
    );
  }
}
