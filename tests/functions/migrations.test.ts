import { FieldValue } from 'firebase-admin/firestore';
import { runMigrations } from '@/functions/src/migrations/runMigrations';
import { runOperatorCommand } from '@/functions/src/operator/runOperatorCommand';
import { createFullAccount, scanDatabase } from '../support/fullAccount';
import { server } from '../support/server';

const DOCUMENT_PATHS = ['items/a', 'items/b', 'items/c', 'items/d', 'parents/p/items/e'];

/** Not idempotent by itself, so `visitCount` shows every repetition. */
const COUNT_VISITS = {
  id: 'count-visits',
  collectionId: 'items',
  batchSize: 2,
  migrateBatch(_services, transaction, documents) {
    for (const { ref } of documents)
      transaction.update(ref, { visitCount: FieldValue.increment(1) });
  },
};

const INTERRUPTED_COUNT_VISITS = {
  ...COUNT_VISITS,
  migrateBatch(services, transaction, documents) {
    COUNT_VISITS.migrateBatch(services, transaction, documents);
    if (documents.some(({ id }) => id === 'c')) throw new Error('interrupted');
  },
};

async function readVisitCounts() {
  const { docs } = await server.firestore.collectionGroup('items').get();
  return docs.map((document) => document.get('visitCount'));
}

describe('runMigrations', () => {
  beforeEach(() =>
    Promise.all(DOCUMENT_PATHS.map((path) => server.firestore.doc(path).set({ visitCount: 0 }))),
  );

  test('migrates each document once, in subcollections too', async () => {
    const output = await runMigrations(server, [COUNT_VISITS]);

    expect(await readVisitCounts()).toEqual([1, 1, 1, 1, 1]);
    expect(output).toBe('count-visits: complete (5 documents)\nThe data is up to date.');
  });

  test('does not repeat a complete migration', async () => {
    await runMigrations(server, [{ ...COUNT_VISITS, batchSize: DOCUMENT_PATHS.length }]);

    await runMigrations(server, [COUNT_VISITS]);

    expect(await readVisitCounts()).toEqual([1, 1, 1, 1, 1]);
  });

  test('resumes after the last committed batch', async () => {
    await expect(runMigrations(server, [INTERRUPTED_COUNT_VISITS])).rejects.toThrow('interrupted');
    expect(await readVisitCounts()).toEqual([1, 1, 0, 0, 0]);

    await runMigrations(server, [COUNT_VISITS]);

    expect(await readVisitCounts()).toEqual([1, 1, 1, 1, 1]);
  });

  test('starts no migration after one that failed', async () => {
    const laterMigration = { id: 'later', collectionId: 'items', migrateBatch: jest.fn() };

    await expect(runMigrations(server, [INTERRUPTED_COUNT_VISITS, laterMigration])).rejects.toThrow(
      'interrupted',
    );

    expect(laterMigration.migrateBatch).not.toHaveBeenCalled();
  });

  test('migrates each document once under two concurrent runs', async () => {
    await Promise.all([
      runMigrations(server, [COUNT_VISITS]),
      runMigrations(server, [COUNT_VISITS]),
    ]);

    expect(await readVisitCounts()).toEqual([1, 1, 1, 1, 1]);
  });
});

test('migrate changes no document that the current functions have written', async () => {
  await createFullAccount();
  // Own statistics are rebuilt from the posts, without their counts of 0.
  const documents = (await scanDatabase()).filter((text) => !text.startsWith('ownStatistics/'));

  await runOperatorCommand(server, ['migrate']);

  const migratedDocuments = await scanDatabase();
  expect(documents.filter((text) => !migratedDocuments.includes(text))).toEqual([]);
});
