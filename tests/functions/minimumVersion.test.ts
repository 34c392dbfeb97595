import { MINIMUM_VERSIONS } from '@/domain/appVersions/minimumVersion';
import { runOperatorCommand } from '@/functions/src/operator/runOperatorCommand';
import { readDocument, server } from '../support/server';

const STORE_URL = 'https://store.example.com/ichizen';

test("set-minimum-version stores a platform's version and store URL", async () => {
  await runOperatorCommand(server, ['set-minimum-version', 'iOS', '2.1.0', STORE_URL]);

  expect(await readDocument(MINIMUM_VERSIONS, 'ios')).toEqual({
    version: '2.1.0',
    storeUrl: STORE_URL,
  });
});

test.each([
  ['platform', ['windows', '2.1.0', STORE_URL]],
  ['version', ['ios', '2.1', STORE_URL]],
  ['storeUrl', ['ios', '2.1.0']],
])('set-minimum-version names an invalid %s', async (operandName, operands) => {
  await expect(runOperatorCommand(server, ['set-minimum-version', ...operands])).rejects.toThrow(
    `"${operandName}"`,
  );
});
