import { ApiError } from '@/domain/api/errors';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { allowSignedOut } from './access';
import { defineCallable } from './callable';

jest.mock('firebase-functions/logger');

function callWithProviderFailure() {
  const { createFunction } = defineCallable({
    contract: { name: 'example', input: z.null(), output: z.null() },
    checkAccess: allowSignedOut,
    dailyLimit: 1,
    handle: () => Promise.reject(new ApiError('provider-unavailable', 'the API key has expired')),
  });
  return createFunction({})
    .run({ data: null, rawRequest: { headers: {} } })
    .catch((error) => error);
}

test("defineCallable sends the client a rejection's code without its message", async () => {
  expect((await callWithProviderFailure()).toJSON()).toEqual({
    status: 'UNAVAILABLE',
    message: 'provider-unavailable',
    details: { code: 'provider-unavailable', values: {} },
  });
});

test("defineCallable logs a provider's failure as an error", async () => {
  await callWithProviderFailure();

  expect(logger.error).toHaveBeenCalledWith(expect.stringContaining('the API key has expired'));
});
