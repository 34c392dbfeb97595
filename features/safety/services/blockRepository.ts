import { doc, query, runTransaction, where } from 'firebase/firestore';
import { BLOCKS, getBlockId, type Block } from '@/domain/safety/block';
import type { FirebaseClients } from '@/shared/firebase/firebaseClients';
import { getCollection, watchDocuments, type Observer } from '@/shared/firebase/firestoreReads';
import { assertOnline } from '@/shared/network/connectivity';

/** Subscribes to the blocks that `userId` has made or received. */
export function watchBlocks(
  firebase: FirebaseClients,
  userId: string,
  observer: Observer<Block[]>,
): () => void {
  return watchDocuments(
    query(getCollection(firebase, BLOCKS), where('userIds', 'array-contains', userId)),
    observer,
  );
}

/** Uses a transaction, which rejects when the server is unreachable; a plain write would hang. */
export async function writeBlock(
  firebase: FirebaseClients,
  block: Block,
  isBlocked: boolean,
): Promise<void> {
  assertOnline();
  const blockId = getBlockId(block.blockerId, block.blockedId);
  const reference = doc(getCollection(firebase, BLOCKS), blockId);
  await runTransaction(firebase.firestore, (transaction) =>
    Promise.resolve(isBlocked ? transaction.set(reference, block) : transaction.delete(reference)),
  );
}
