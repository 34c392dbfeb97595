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

type Command = (services: ServerServices, operands: string[]) => Promise<string>;

const COMMANDS = new Map<string, Command>([
  ['grant-moderator', (services, operands) => setRole(services, operands, 'moderator')],
  ['revoke-moderator', (services, operands) => setRole(services, operands, 'member')],
  ['delete-account', requestDeletion],
  ['list-payouts', listPayouts],
  ['release-payout', releasePayout],
  ['cancel-payout', cancelPayout],
  ['migrate', (services) => runMigrations(services)],
  ['set-minimum-version', setMinimumVersion],
  ['list-terms', listTerms],
  ['add-terms', (services, operands) => changeTerms(services, operands, 'add')],
  ['remove-terms', (services, operands) => changeTerms(services, operands, 'remove')],
]);

/** Runs one command, and resolves to its output. */
export async function runOperatorCommand(
  services: ServerServices,
  [name, ...operands]: string[],
): Promise<string> {
  const runCommand = name && COMMANDS.get(name);
  if (!runCommand) throw new Error(`command (${name}) is unknown\n\n${USAGE}`);
  return runCommand(services, operands);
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
