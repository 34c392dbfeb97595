import { z } from 'zod';
import { createStore } from 'zustand';
import { blockSchema, type Block } from '@/domain/safety/block';
import { defineAccountValue, type Account } from '@/shared/account/account';
import { watchWithRetry } from '@/shared/firebase/watchWithRetry';
import { watchBlocks } from './blockRepository';

const SAVED_BLOCKS = { name: 'blocks', version: 1, schema: z.array(blockSchema) };

interface BlockState {
  /** The users whom the account blocks, and those who block it. */
  counterpartIds: ReadonlySet<string>;
  /** The users whom the account blocks. */
  outgoingIds: string[];
}

export const getBlockStore = defineAccountValue(({ uid }) =>
  createStore(() => buildBlockState(uid, [])),
);

function buildBlockState(uid: string, blocks: Block[]): BlockState {
  return {
    counterpartIds: new Set(blocks.flatMap((block) => block.userIds).filter((id) => id !== uid)),
    outgoingIds: blocks.filter((block) => block.blockerId === uid).map((block) => block.blockedId),
  };
}

export async function restoreBlocks(account: Account): Promise<void> {
  const blocks = await account.storage.read(SAVED_BLOCKS);
  if (blocks) getBlockStore(account).setState(buildBlockState(account.uid, blocks));
}

/** Keeps the store and the device's copy current. After an error, the last known blocks apply. */
export function syncBlocks(account: Account): () => void {
  return watchWithRetry<Block[]>(
    (observer) => watchBlocks(account.firebase, account.uid, observer),
    {
      onValue: (blocks) => {
        getBlockStore(account).setState(buildBlockState(account.uid, blocks));
        void account.storage.write(SAVED_BLOCKS, blocks);
      },
    },
  );
}
