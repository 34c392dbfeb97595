import { once } from 'node:events';
import express from 'express';
import { USERS } from '@/domain/users/user';
import { createFunctions } from '@/functions/src/createFunctions';
import { FUNCTION_DEFINITIONS } from '@/functions/src/definitions';
import { server, writeDocument } from '../support/server';
import { createTestUser } from '../support/users';

jest.mock('firebase-functions/logger');

const SIGNED_OUT_CALLABLE_NAMES = [
  'getAccountStatus',
  'logErrorReport',
  'requestSignInCode',
  'verifySignInCode',
];

const callables = FUNCTION_DEFINITIONS.filter(({ execute }) => execute);
const accountCallables = callables.filter(({ name }) => !SIGNED_OUT_CALLABLE_NAMES.includes(name));

const cloudFunctions = createFunctions(server);

let httpServer;

beforeAll(async () => {
  const app = express().use(express.json());
  for (const { group, name } of callables) app.post(`/${group}/${name}`, cloudFunctions[group]);
  httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
});

afterAll(() => httpServer.close());

test.each(callables)(
  '$name rejects a request without an App Check token',
  async ({ group, name }) => {
    const response = await fetch(`http://127.0.0.1:${httpServer.address().port}/${group}/${name}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ data: null }),
    });

    // A rejection by the wrapper or the handler would also carry `details`.
    expect(await response.json()).toEqual({
      error: { status: 'UNAUTHENTICATED', message: 'Unauthenticated' },
    });
  },
);

test.each(accountCallables)('$name rejects a signed-out request', async ({ execute }) => {
  await expect(execute(server, { identity: null, data: null, headers: {} })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test.each(accountCallables)('$name rejects a deleted user', async (callable) => {
  const user = await createTestUser();
  await writeDocument(USERS, user.id, { status: 'deleted' });

  await expect(user.call(callable, null)).rejects.toMatchObject({ code: 'account-deleted' });
});

test('createFunctions deploys the callables as four functions', () => {
  const names = Object.keys(cloudFunctions).filter(
    (name) => cloudFunctions[name].__endpoint.callableTrigger,
  );

  expect(names).toEqual(['api', 'emailApi', 'payoutApi', 'photoApi']);
});

test.each([
  ['requestLinkCode', ['HASH_KEY', 'SMTP_PASSWORD']],
  ['requestSignInCode', ['HASH_KEY', 'SMTP_PASSWORD']],
  ['verifyLinkCode', ['HASH_KEY', 'SMTP_PASSWORD']],
  ['verifySignInCode', ['HASH_KEY', 'SMTP_PASSWORD']],
  ['createPayoutAccountLink', ['STRIPE_SECRET_KEY', 'STRIPE_WEBHOOK_SECRET']],
  ['refreshPayoutAccount', ['STRIPE_SECRET_KEY', 'STRIPE_WEBHOOK_SECRET']],
])('%s is deployed with the secrets %j', (callableName, expectedSecrets) => {
  const { group } = callables.find(({ name }) => name === callableName);
  const { secretEnvironmentVariables } = cloudFunctions[group].__endpoint;

  expect(secretEnvironmentVariables.map(({ key }) => key)).toEqual(expectedSecrets);
});
