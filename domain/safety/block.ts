import { z } from 'zod';
import type { CollectionDefinition } from '../documents';

export const blockSchema = z.object({
  blockerId: z.string(),
  blockedId: z.string(),
  /** `[blockerId, blockedId]`, so that one query finds a user's blocks in both directions. */
  userIds: z.array(z.string()),
});
export type Block = z.infer<typeof blockSchema>;

export const BLOCKS: CollectionDefinition<Block> = { path: 'blocks', schema: blockSchema };

export function getBlockId(blockerId: string, blockedId: string): string {
  return `${blockerId}_${blockedId}`;
}

export function buildBlock(blockerId: string, blockedId: string): Block {
  return { blockerId, blockedId, userIds: [blockerId, blockedId] };
}
