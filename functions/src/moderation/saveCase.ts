import { buildArchivedCase, MODERATION_CASES } from '@/domain/moderation/moderationCase';
import type { Transaction } from 'firebase-admin/firestore';
import { getCollection } from '../runtime/database';
import { saveChanges } from '../runtime/saveChanges';
import type { ServerServices } from '../runtime/services';
import type { CaseChange } from './notifyOwner';

/** Writes `after`, and archives `before` if `after` has replaced its reports. */
export function saveCase(
  services: ServerServices,
  transaction: Transaction,
  { before, after }: Omit<CaseChange, 'target'>,
): void {
  const cases = getCollection(services, MODERATION_CASES);
  saveChanges(transaction, cases.doc(after.id), { before, after });
  if (before?.reportIds.some((id) => !after.reportIds.includes(id))) {
    const archivedCase = buildArchivedCase(before);
    transaction.create(cases.doc(archivedCase.id), archivedCase);
  }
}
