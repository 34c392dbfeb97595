import { BLOCK_LISTS, BLOCKS, buildBlock, getBlockId } from '@/domain/safety/block';
import { runMigrations } from '@/functions/src/migrations/runMigrations';
import { getCollection } from '@/functions/src/runtime/database';
import { onBlockWritten } from '@/functions/src/safety/onBlockWritten';
import { loadFormat1Fixture } from '../support/format1';
import { readDocument, readDocuments, server } from '../support/server';

describe('onBlockWritten', () => {
  const block = buildBlock('aoi', 'ren');
  const reference = getCollection(server, BLOCKS).doc(getBlockId('aoi', 'ren'));

  beforeEach(async () => {
    await reference.set(block);
    await onBlockWritten.handle(server, { after: block });
  });

  test("adds a block to both parties' lists", async () => {
    expect(await readDocuments(BLOCK_LISTS)).toEqual([
      { blockedIds: ['ren'], blockerIds: [] },
      { blockedIds: [], blockerIds: ['aoi'] },
    ]);
  });

  test('removes a lifted block, also if the event of its creation arrives last', async () => {
    await reference.delete();

    await onBlockWritten.handle(server, { before: block });
    await onBlockWritten.handle(server, { after: block });

    expect(await readDocuments(BLOCK_LISTS)).toEqual(
      Array(2).fill({ blockedIds: [], blockerIds: [] }),
    );
  });

  test("does not create a deleted account's list again", async () => {
    await reference.delete();
    await getCollection(server, BLOCK_LISTS).doc('aoi').delete();

    await onBlockWritten.handle(server, { before: block });

    expect(await readDocument(BLOCK_LISTS, 'aoi')).toBeUndefined();
  });
});

test('migrate lists each block of format 1 for both parties', async () => {
  await loadFormat1Fixture();

  await runMigrations(server);

  const blocks = await readDocuments(BLOCKS);
  expect(blocks).not.toEqual([]);
  for (const { blockerId, blockedId } of blocks) {
    expect((await readDocument(BLOCK_LISTS, blockerId)).blockedIds).toContain(blockedId);
    expect((await readDocument(BLOCK_LISTS, blockedId)).blockerIds).toContain(blockerId);
  }
});
