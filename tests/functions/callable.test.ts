import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { USERS } from '@/domain/users/user';
import { verifyLinkCode } from '@/functions/src/auth/verifyLinkCode';
import { requestPayout } from '@/functions/src/payouts/requestPayout';
import { createPost } from '@/functions/src/posts/createPost';
import { defineCallable } from '@/functions/src/runtime/callable';
import { sendTip } from '@/functions/src/tips/sendTip';
import { buildPostInput } from '../support/posts';
import { server, setServerTime, writeDocument } from '../support/server';
import { createCaller, createTestUser } from '../support/users';

test('a callable rejects a signed-out request', async () => {
  const request = { identity: null, data: buildPostInput(), headers: {} };

  await expect(createPost.execute(server, request)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('a callable rejects a caller without a profile', async () => {
  await expect(createCaller().call(createPost, buildPostInput())).rejects.toMatchObject({
    code: 'profile-required',
  });
});

test.each(['suspended', 'deleted'])('a callable rejects a %s user', async (status) => {
  const user = await createTestUser();
  await writeDocument(USERS, user.id, { status });

  await expect(user.call(createPost, buildPostInput())).rejects.toMatchObject({
    code: `account-${status}`,
  });
});

test.each([
  { callable: requestPayout, email: 'aoi@example.com' },
  { callable: sendTip, email: 'aoi@example.com' },
  {
    callable: verifyLinkCode,
    input: { email: 'aoi@example.com', code: '123456', requestId: randomUUID() },
  },
])(
  '$callable.name rejects the ID token of a revoked session',
  async ({ callable, email, input = null }) => {
    const { id: uid } = await createTestUser({ email });
    const caller = createCaller({ uid, signedInAt: new Date(0) });
    await server.auth.revokeRefreshTokens(uid);

    await expect(caller.call(callable, input)).rejects.toMatchObject({ code: 'unauthenticated' });
  },
);

describe('a callable whose dailyLimit is used up', () => {
  const callable = defineCallable({
    contract: { name: 'limited', input: z.int(), output: z.null() },
    checkAccess: async () => null,
    dailyLimit: 2,
    handle: async () => null,
  });
  let caller;

  beforeEach(async () => {
    caller = createCaller();
    setServerTime('2027-03-10T23:59:00+09:00');
    await caller.call(callable, 1);
    await caller.call(callable, 2);
  });

  test('rejects the next call', async () => {
    await expect(caller.call(callable, 3)).rejects.toMatchObject({ code: 'rate-limited' });
  });

  test('accepts calls again from 00:00 JST', async () => {
    setServerTime('2027-03-11T00:00:00+09:00');

    await expect(caller.call(callable, 3)).resolves.toBeNull();
  });
});
