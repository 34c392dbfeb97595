import { z } from 'zod';
import type { CollectionDefinition } from '../documents';

const blockSchema = z.object({
  blockerId: z.string(),
  blockedId: z.string(),
  /** `[blockerId, blockedId]`, so that one query finds a user's blocks in both directions. */
  userIds: z.array(z.string()),
});
type Block = z.infer<typeof blockSchema>;

export const BLOCKS: CollectionDefinition<Block> = { path: 'blocks', schema: blockSchema };

export function getBlockId(blockerId: string, blockedId: string): string {
  return `${blockerId}_${blockedId}`;
}
