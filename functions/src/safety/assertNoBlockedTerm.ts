import { ApiError } from '@/domain/api/errors';
import { BLOCKED_TERM_LIST_ID, findBlockedTerm, TERM_LISTS } from '@/domain/safety/blockedTerms';
import { DEFAULT_BLOCKED_TERMS } from '@/domain/safety/defaultBlockedTerms';
import { fetchDocument } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

/** Returns the terms that the operator has added. */
export async function fetchBlockedTerms(services: ServerServices): Promise<string[]> {
  return (await fetchDocument(services, TERM_LISTS, BLOCKED_TERM_LIST_ID))?.terms ?? [];
}

/** Rejects public text that contains a blocked term. Absent `texts` are optional fields. */
export async function assertNoBlockedTerm(
  services: ServerServices,
  ...texts: (string | null | undefined)[]
): Promise<void> {
  const terms = [...DEFAULT_BLOCKED_TERMS, ...(await fetchBlockedTerms(services))];
  for (const text of texts) {
    const term = text && findBlockedTerm(text, terms);
    if (term) throw new ApiError('blocked-term', `text contains term (${term})`, { term });
  }
}
