import { AsyncLocalStorage } from 'node:async_hooks';
import { WriteBatch } from 'firebase-admin/firestore';
import { server } from '../support/server';

const writtenPathStorage = new AsyncLocalStorage();
// An enabled storage slows every promise in the worker.
afterAll(() => writtenPathStorage.disable());

// Transactions and document references also write through a WriteBatch.
for (const methodName of ['create', 'set', 'update', 'delete']) {
  const addWrite = WriteBatch.prototype[methodName];
  WriteBatch.prototype[methodName] = function recordWrite(reference, ...parameters) {
    writtenPathStorage.getStore()?.add(reference.path);
    return addWrite.call(this, reference, ...parameters);
  };
  // The worker's later test files use the same class.
  afterAll(() => void (WriteBatch.prototype[methodName] = addWrite));
}

/**
 * Returns a function that runs a handler, reads back the documents that it wrote in `collections`,
 * and calls `onChange` for each changed one. Writes between two such reads merge into one change.
 */
export function createWriteObserver(collections, onChange) {
  const snapshotsByPath = new Map();

  function findCollection(reference) {
    return collections.find(({ path }) => path === reference.parent.path);
  }

  function receiveSnapshot(snapshot) {
    const previous = snapshotsByPath.get(snapshot.ref.path);
    if (previous && previous.readTime.valueOf() > snapshot.readTime.valueOf()) return;
    snapshotsByPath.set(snapshot.ref.path, snapshot);
    if (previous?.updateTime?.valueOf() === snapshot.updateTime?.valueOf()) return;

    const collection = findCollection(snapshot.ref);
    const schema = collection.schema.optional();
    onChange(collection, {
      before: schema.parse(previous?.data()),
      after: schema.parse(snapshot.data()),
    });
  }

  return async function observeWrites(runHandler) {
    const paths = new Set();
    try {
      return await writtenPathStorage.run(paths, runHandler);
    } finally {
      const references = [...paths]
        .map((path) => server.firestore.doc(path))
        .filter(findCollection);
      const snapshots = references.length > 0 ? await server.firestore.getAll(...references) : [];
      snapshots.forEach(receiveSnapshot);
    }
  };
}
