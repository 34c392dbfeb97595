import { runOperatorCommand } from '@/functions/src/operator/runOperatorCommand';
import { createTestModerator } from '../support/moderation';
import { server } from '../support/server';
import { createTestUser } from '../support/users';

function runCommand(...commandLine) {
  return runOperatorCommand(server, commandLine);
}

test('grant-moderator finds a member by their address as typed', async () => {
  const user = await createTestUser({ displayName: 'Naomi', email: 'naomi@example.com' });

  const output = await runCommand('grant-moderator', ' Naomi＠Example.COM ');

  expect(output).toBe(`Naomi (${user.id}) is now a moderator.`);
  expect(await user.readProfile()).toMatchObject({ role: 'moderator' });
});

test('grant-moderator rejects an anonymous member', async () => {
  const user = await createTestUser();

  await expect(runCommand('grant-moderator', user.id)).rejects.toThrow('needs a verified e-mail');
});

test('grant-moderator ignores an account that has not verified the address', async () => {
  const user = await createTestUser({ email: 'riku@example.com' });
  await server.auth.updateUser(user.id, { email: 'naomi@example.com', emailVerified: false });

  await expect(runCommand('grant-moderator', 'naomi@example.com')).rejects.toThrow(
    'matches no profile',
  );
});

test('revoke-moderator makes a moderator a member', async () => {
  const moderator = await createTestModerator();

  await runCommand('revoke-moderator', moderator.id);

  expect(await moderator.readProfile()).toMatchObject({ role: 'member' });
});

test('add-terms stores each spelling of a term once', async () => {
  await runCommand('add-terms', 'ＳＣＡＭ', 'scam', 'バカ', 'ばか');

  expect(await runCommand('list-terms')).toBe('Blocked terms (2):\nscam\nばか');
});

test('remove-terms accepts another spelling of the term', async () => {
  await runCommand('add-terms', 'scam', 'ばか');

  expect(await runCommand('remove-terms', 'ﾊﾞｶ')).toBe('Blocked terms (1):\nscam');
});

test.each([
  [['grant-moderator', 'nobody@example.com'], 'matches no profile'],
  [['grant-moderator', 'users/x'], 'matches no profile'],
  [['grant-moderator'], 'expected 1 uid or e-mail address'],
  [['add-terms'], 'expected at least 1 term'],
  [['add-terms', 'scam', '\u3000'], 'term at index 1 is blank'],
  [['promote'], 'command (promote) is unknown'],
])('the command line %j fails with "%s"', async (commandLine, expected) => {
  await expect(runCommand(...commandLine)).rejects.toThrow(expected);
});
