import { doc, runTransaction } from 'firebase/firestore';
import { z } from 'zod';
import { BLOCK_LISTS, BLOCKS, buildBlock, getBlockId, type Block } from '@/domain/safety/block';
import type { Account } from '@/shared/account/account';
import { getCollection, watchDocument } from '@/shared/firebase/firestoreReads';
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
    subscribe: ({ onValue, onError }) =>
      watchDocument(getCollection(firebase, BLOCK_LISTS), uid, {
        onValue: (list) =>
          onValue([
            ...(list?.blockedIds ?? []).map((blockedId) => buildBlock(uid, blockedId)),
            ...(list?.blockerIds ?? []).map((blockerId) => buildBlock(blockerId, uid)),
          ]),
        onError,
      }),
  };
}

/** Uses a transaction, which rejects when the server is unreachable; a plain write would hang. */
export async function writeBlock(
  { firebase, queryClient }: Account,
  block: Block,
  isBlocked: boolean,
): Promise<void> {
  assertOnline();
  const blockId = getBlockId(block.blockerId, block.blockedId);
  const reference = doc(getCollection(firebase, BLOCKS), blockId);
  await runTransaction(firebase.firestore, (transaction) =>
    Promise.resolve(isBlocked ? transaction.set(reference, block) : transaction.delete(reference)),
  );

  // The block list changes only after a trigger has run.
  queryClient.setQueryData<Block[]>(BLOCKS_KEY, (blocks = []) => [
    ...blocks.filter(({ blockerId, blockedId }) => getBlockId(blockerId, blockedId) !== blockId),
    ...(isBlocked ? [block] : []),
  ]);
}
