import { z } from 'zod';
import { defineCollection } from '../documents';

export const blockSchema = z.object({
  blockerId: z.string(),
  blockedId: z.string(),
  /** `[blockerId, blockedId]`, so that one query finds a user's blocks in both directions. */
  userIds: z.array(z.string()),
});
export type Block = z.infer<typeof blockSchema>;

export const BLOCKS = defineCollection('blocks', blockSchema);

const blockListSchema = z.object({
  /** The users whom the owner blocks. */
  blockedIds: z.array(z.string()).default([]),
  /** The users who block the owner. */
  blockerIds: z.array(z.string()).default([]),
});

/** The server's copy of each user's blocks, by uid, so that any number of them costs one read. */
export const BLOCK_LISTS = defineCollection('blockLists', blockListSchema);

export function getBlockId(blockerId: string, blockedId: string): string {
  return `${blockerId}_${blockedId}`;
}

export function buildBlock(blockerId: string, blockedId: string): Block {
  return { blockerId, blockedId, userIds: [blockerId, blockedId] };
}
