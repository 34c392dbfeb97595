import type { CollectionDefinition } from '@/domain/documents';
import type { ServerServices } from '@/functions/src/runtime/services';
import type { DocumentData } from 'firebase-admin/firestore';

const BATCH_SIZE = 500;
const CONCURRENT_BATCH_COUNT = 3;

export interface SeedWriter {
  /** A later call for the same document replaces the earlier one. */
  addDocument<Document extends DocumentData>(
    definition: CollectionDefinition<Document>,
    id: string,
    document: NoInfer<Document>,
  ): void;
  /** Resolves to the number of documents written. */
  commitAll(): Promise<number>;
}

export function createSeedWriter({ firestore }: ServerServices): SeedWriter {
  const documentsByPath = new Map<string, DocumentData>();
  return {
    addDocument({ path }, id, document) {
      documentsByPath.set(`${path}/${id}`, document);
    },
    async commitAll() {
      const pending = [...documentsByPath];

      async function commitPendingBatches(): Promise<void> {
        while (pending.length > 0) {
          const batch = firestore.batch();
          for (const [path, document] of pending.splice(0, BATCH_SIZE))
            batch.set(firestore.doc(path), document);
          await batch.commit();
        }
      }

      await Promise.all(Array.from({ length: CONCURRENT_BATCH_COUNT }, commitPendingBatches));
      return documentsByPath.size;
    },
  };
}
