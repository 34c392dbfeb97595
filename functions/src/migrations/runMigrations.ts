import { defineCollection } from '@/domain/documents';
import { FieldPath } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getCollection, runTransaction } from '../runtime/database';
import { saveChanges } from '../runtime/saveChanges';
import type { ServerServices } from '../runtime/services';
import type { Migration } from './migration';
import { MIGRATIONS } from './migrations';

const DEFAULT_BATCH_SIZE = 100;

const progressSchema = z.object({
  /** The path of the last document of the latest batch; `null` if that batch was empty. */
  cursor: z.string().nullable(),
  documentCount: z.int(),
  isComplete: z.boolean(),
});
type Progress = z.infer<typeof progressSchema>;

/** Keyed by migration id. */
const MIGRATION_PROGRESS = defineCollection('migrations', progressSchema);

/** Runs what is left of each migration, in order, and resolves to a summary for the operator. */
export async function runMigrations(
  services: ServerServices,
  migrations: Migration[] = MIGRATIONS,
): Promise<string> {
  const lines: string[] = [];
  for (const migration of migrations) {
    let progress: Progress;
    do {
      progress = await migrateNextBatch(services, migration);
    } while (!progress.isComplete);
    lines.push(`${migration.id}: complete (${progress.documentCount} documents)`);
  }
  return [...lines, 'The data is up to date.'].join('\n');
}

/** A batch commits with its cursor, so a repeated or concurrent run migrates no document twice. */
function migrateNextBatch(services: ServerServices, migration: Migration): Promise<Progress> {
  const { id, collectionId, batchSize = DEFAULT_BATCH_SIZE } = migration;
  const reference = getCollection(services, MIGRATION_PROGRESS).doc(id);
  const query = services.firestore
    .collectionGroup(collectionId)
    .orderBy(FieldPath.documentId())
    .limit(batchSize);

  return runTransaction(services, async (transaction) => {
    const before = (await transaction.get(reference)).data();
    if (before?.isComplete) return before;

    const { docs } = await transaction.get(before ? query.startAfter(before.cursor) : query);
    await migration.migrateBatch(services, transaction, docs);
    const after = {
      cursor: docs.at(-1)?.ref.path ?? null,
      documentCount: (before?.documentCount ?? 0) + docs.length,
      isComplete: docs.length < batchSize,
    };
    saveChanges(transaction, reference, { before, after });
    return after;
  });
}
