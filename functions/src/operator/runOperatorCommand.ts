import { startAccountDeletion } from '../accountDeletion/deletionJobs';
import { runMigrations } from '../migrations/runMigrations';
import type { ServerServices } from '../runtime/services';
import { fetchBlockedTerms } from '../safety/assertNoBlockedTerm';
import { findUser } from './findUser';
import { cancelPayout, listPayouts, releasePayout } from './payoutCommands';
import { setMinimumVersion } from './setMinimumVersion';
import { setRole } from './setRole';
import { updateBlockedTerms } from './updateBlockedTerms';

export const USAGE = `Usage: npm run operator -- --project <project id> <command>

Commands:
  grant-moderator <uid or e-mail address>
  revoke-moderator <uid or e-mail address>
  delete-account <uid or e-mail address>
  list-payouts
  release-payout <payout id>
  cancel-payout <payout id>
  migrate
  set-minimum-version <ios or android> <version> <store URL>
  list-terms
  add-terms <term>...
  remove-terms <term>...`;

/** Runs one command, and resolves to its output. */
export async function runOperatorCommand(
  services: ServerServices,
  [command, ...operands]: string[],
): Promise<string> {
  switch (command) {
    case 'grant-moderator':
      return setRole(services, operands, 'moderator');
    case 'revoke-moderator':
      return setRole(services, operands, 'member');
    case 'delete-account':
      return requestDeletion(services, operands);
    case 'list-payouts':
      return listPayouts(services);
    case 'release-payout':
      return releasePayout(services, operands);
    case 'cancel-payout':
      return cancelPayout(services, operands);
    case 'migrate':
      return runMigrations(services);
    case 'set-minimum-version':
      return setMinimumVersion(services, operands);
    case 'list-terms':
      return listTerms(services);
    case 'add-terms':
      return changeTerms(services, operands, 'add');
    case 'remove-terms':
      return changeTerms(services, operands, 'remove');
    default:
      throw new Error(`command (${command}) is unknown\n\n${USAGE}`);
  }
}

async function requestDeletion(services: ServerServices, operands: string[]): Promise<string> {
  const user = await findUser(services, operands);
  await startAccountDeletion(services, user.id);
  return `${user.displayName} (${user.id}) is being deleted.`;
}

async function changeTerms(
  services: ServerServices,
  terms: string[],
  operation: 'add' | 'remove',
): Promise<string> {
  if (terms.length === 0) throw new Error('expected at least 1 term, received 0');
  await updateBlockedTerms(services, operation, terms);
  return listTerms(services);
}

async function listTerms(services: ServerServices): Promise<string> {
  const terms = await fetchBlockedTerms(services);
  return [`Blocked terms (${terms.length}):`, ...terms].join('\n');
}
