import { once } from 'node:events';
import express from 'express';
import { USERS } from '@/domain/users/user';
import { FUNCTION_DEFINITIONS } from '@/functions/src/definitions';
import { server, writeDocument } from '../support/server';
import { createTestUser } from '../support/users';

jest.mock('firebase-functions/logger');

const SIGNED_OUT_CALLABLE_NAMES = ['requestSignInCode', 'verifySignInCode'];

const callables = FUNCTION_DEFINITIONS.filter(
  ({ createFunction }) => createFunction(server).__endpoint.callableTrigger,
);
const accountCallables = callables.filter(({ name }) => !SIGNED_OUT_CALLABLE_NAMES.includes(name));

let httpServer;

beforeAll(async () => {
  const app = express().use(express.json());
  for (const { name, createFunction } of callables) app.post(`/${name}`, createFunction(server));
  httpServer = app.listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
});

afterAll(() => httpServer.close());

test.each(callables)('$name rejects a request without an App Check token', async ({ name }) => {
  const response = await fetch(`http://127.0.0.1:${httpServer.address().port}/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: null }),
  });

  // A rejection by the wrapper or the handler would also carry `details`.
  expect(await response.json()).toEqual({
    error: { status: 'UNAUTHENTICATED', message: 'Unauthenticated' },
  });
});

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
