import { blockSchema } from '@/domain/safety/block';
import { addToBlockLists } from '../safety/blockLists';
import type { Migration } from './migration';

export const BLOCK_LISTS_MIGRATION: Migration = {
  id: 'block-lists',
  collectionId: 'blocks',
  migrateBatch(services, transaction, documents) {
    const blocks = documents.flatMap(
      (document) => blockSchema.safeParse(document.data()).data ?? [],
    );
    for (const block of blocks) addToBlockLists(services, transaction, block);
  },
};
