import { ApiError } from '@/domain/api/errors';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { allowSignedOut } from './access';
import { defineCallable } from './callable';
import { defineCallableGroups } from './callableGroups';

jest.mock('firebase-functions/logger');

const CALLABLES = [
  defineTestCallable({ name: 'first' }, async () => 'first result'),
  defineTestCallable({ name: 'second' }, async () => 'second result'),
  defineTestCallable({ name: 'third', group: 'emailApi' }, async () => 'third result'),
  defineTestCallable({ name: 'crashing' }, () => Promise.reject(new Error('a secret detail'))),
  defineTestCallable({ name: 'failing' }, () =>
    Promise.reject(new ApiError('provider-unavailable', 'the API key has expired')),
  ),
];

function defineTestCallable(contract, handle) {
  return defineCallable({
    contract: { ...contract, input: z.null(), output: z.string() },
    checkAccess: allowSignedOut,
    dailyLimit: 1,
    handle,
  });
}

function callApiGroup(path) {
  const { createFunction } = defineCallableGroups(CALLABLES).find(({ name }) => name === 'api');
  return createFunction({}).run({ data: null, rawRequest: { path, headers: {} } });
}

function callWithProviderFailure() {
  return callApiGroup('/failing').catch((error) => error);
}

test.each(['/second', '/api/second'])('a callable group dispatches the path %s', async (path) => {
  expect(await callApiGroup(path)).toBe('second result');
});

test.each(['/', '/unknown', '/third'])('a callable group rejects the path %s', async (path) => {
  await expect(callApiGroup(path)).rejects.toMatchObject({ details: { code: 'update-required' } });
});

test("a callable group sends the client a rejection's code without its message", async () => {
  expect((await callWithProviderFailure()).toJSON()).toEqual({
    status: 'UNAVAILABLE',
    message: 'provider-unavailable',
    details: { code: 'provider-unavailable', values: {} },
  });
});

test("a callable group logs a provider's failure as an error", async () => {
  await callWithProviderFailure();

  expect(logger.error).toHaveBeenCalledWith(expect.stringContaining('the API key has expired'));
});

test('a callable group marks a crash as a response, without its message', async () => {
  await expect(callApiGroup('/crashing')).rejects.toMatchObject({
    message: 'internal',
    details: { code: 'internal' },
  });
});
