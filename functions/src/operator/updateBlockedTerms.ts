import { BLOCKED_TERM_LIST_ID, normalizeTerm, TERM_LISTS } from '@/domain/safety/blockedTerms';
import { FieldValue } from 'firebase-admin/firestore';
import { getCollection } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

export async function updateBlockedTerms(
  services: ServerServices,
  operation: 'add' | 'remove',
  typedTerms: string[],
): Promise<void> {
  const terms = typedTerms.map(normalizeTerm);
  if (terms.includes('')) throw new Error(`term at index ${terms.indexOf('')} is blank`);

  const change =
    operation === 'add' ? FieldValue.arrayUnion(...terms) : FieldValue.arrayRemove(...terms);
  const reference = getCollection(services, TERM_LISTS).doc(BLOCKED_TERM_LIST_ID);
  await reference.set({ terms: change }, { merge: true });
}
