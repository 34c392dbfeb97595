import { isArchivedCase, type ModerationCase } from '@/domain/moderation/moderationCase';
import type { Transaction } from 'firebase-admin/firestore';
import { ZodError } from 'zod';
import type { ServerServices } from '../runtime/services';
import { applyCase } from './applyCase';
import { readTarget } from './readTarget';
import { saveCase } from './saveCase';

/**
 * Stops counting `reportIds`, whose reporters are deleted, toward hiding the target of `before`.
 * They stay in the queue. It reads and then writes.
 */
export async function orphanReports(
  services: ServerServices,
  transaction: Transaction,
  before: ModerationCase,
  reportIds: string[],
): Promise<void> {
  const orphanedReportIds = [...new Set([...before.orphanedReportIds, ...reportIds])];
  const after = { ...before, orphanedReportIds };
  const target = isArchivedCase(before)
    ? null
    : await readTarget(services, transaction, before).catch(ignoreUnreadableTarget);
  if (target) await applyCase(services, transaction, { target, before, after });
  saveCase(services, transaction, { before, after });
}

/** An unreadable target keeps its visibility, and must not stop a deletion or a migration. */
function ignoreUnreadableTarget(error: unknown): null {
  if (error instanceof ZodError) return null;
  throw error;
}
