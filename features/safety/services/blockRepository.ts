import { doc, query, runTransaction, where } from 'firebase/firestore';
import { z } from 'zod';
import { BLOCKS, getBlockId, type Block } from '@/domain/safety/block';
import type { Account } from '@/shared/account/account';
import type { FirebaseClients } from '@/shared/firebase/firebaseClients';
import { getCollection, watchDocuments } from '@/shared/firebase/firestoreReads';
import { assertOnline } from '@/shared/network/connectivity';
import type { LiveQuery } from '@/shared/query/liveQuery';
import type { PersistedQuery } from '@/shared/query/queryPersistence';

const BLOCKS_KEY = ['blocks'];

/** Restored together with the cached content, so that none of it escapes a block. */
export const PERSISTED_BLOCKS: PersistedQuery = {
  rootKey: BLOCKS_KEY,
  schema: z.array(BLOCKS.schema),
  listKeys: () => [BLOCKS_KEY],
};

/** The blocks that the account has made or received. */
export function buildBlocksQuery({ firebase, uid }: Account): LiveQuery<Block[]> {
  return {
    queryKey: BLOCKS_KEY,
    subscribe: (observer) =>
      watchDocuments(
        query(getCollection(firebase, BLOCKS), where('userIds', 'array-contains', uid)),
        observer,
      ),
  };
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
