import { BLOCK_LISTS, BLOCKS, getBlockId, type Block } from '@/domain/safety/block';
import { FieldValue } from 'firebase-admin/firestore';
import { getCollection, runTransaction, type Writer } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

export function addToBlockLists(
  services: ServerServices,
  writer: Writer,
  { blockerId, blockedId }: Block,
): void {
  const lists = getCollection(services, BLOCK_LISTS);
  writer.set(
    lists.doc(blockerId),
    { blockedIds: FieldValue.arrayUnion(blockedId) },
    { merge: true },
  );
  writer.set(
    lists.doc(blockedId),
    { blockerIds: FieldValue.arrayUnion(blockerId) },
    { merge: true },
  );
}

/** Copies whether `block` exists now to both parties' lists, so the order of its events is irrelevant. */
export function syncBlockLists(services: ServerServices, block: Block): Promise<void> {
  const { blockerId, blockedId } = block;
  const lists = getCollection(services, BLOCK_LISTS);
  return runTransaction(services, async (transaction) => {
    const { exists } = await transaction.get(
      getCollection(services, BLOCKS).doc(getBlockId(blockerId, blockedId)),
    );
    if (exists) return addToBlockLists(services, transaction, block);

    // A deleted account's list must not be created again.
    const [blockerList, blockedList] = await transaction.getAll(
      lists.doc(blockerId),
      lists.doc(blockedId),
    );
    if (blockerList?.exists)
      transaction.update(blockerList.ref, { blockedIds: FieldValue.arrayRemove(blockedId) });
    if (blockedList?.exists)
      transaction.update(blockedList.ref, { blockerIds: FieldValue.arrayRemove(blockerId) });
  });
}
