import { DEVICE_TOKENS } from '@/domain/push/deviceToken';
import { fetchDeviceTokens } from '@/functions/src/push/deviceTokens';
import { registerDeviceToken } from '@/functions/src/push/registerDeviceToken';
import { unregisterDeviceToken } from '@/functions/src/push/unregisterDeviceToken';
import { readDocuments, server, writeDocument } from '../support/server';
import { createCaller, createTestUser } from '../support/users';

const IPHONE = { platform: 'ios', token: 'iphone' };
const PIXEL = { platform: 'android', token: 'pixel' };

let otherUser;
let user;

beforeEach(async () => {
  [otherUser, user] = await Promise.all([createTestUser(), createTestUser()]);
  await user.call(registerDeviceToken, IPHONE);
});

describe('fetchDeviceTokens after Auth revokes a session', () => {
  function registerPixel(signedInAt) {
    return createCaller({ uid: user.id, signedInAt }).call(registerDeviceToken, PIXEL);
  }

  beforeEach(async () => {
    await user.call(unregisterDeviceToken, IPHONE);
    await registerPixel(new Date(0));
    await server.auth.revokeRefreshTokens(user.id);
  });

  test('deletes its token', async () => {
    expect(await fetchDeviceTokens(server, user.id)).toEqual([]);
    expect(await readDocuments(DEVICE_TOKENS)).toEqual([]);
  });

  test('omits a token that its unexpired ID token registers again', async () => {
    await registerPixel(new Date(0));

    expect(await fetchDeviceTokens(server, user.id)).toEqual([]);
  });

  test('returns the token of a new session', async () => {
    await registerPixel(new Date());

    expect(await fetchDeviceTokens(server, user.id)).toMatchObject([PIXEL]);
  });

  test.each([
    ['2020-01-01', 0],
    ['2100-01-01', 1],
  ])('given a token stored on %s without signedInAt, returns %i', async (date, expected) => {
    const deviceToken = { ...IPHONE, userId: user.id, registeredAt: new Date(date) };
    await writeDocument(DEVICE_TOKENS, 'stored', deviceToken);

    expect(await fetchDeviceTokens(server, user.id)).toHaveLength(expected);
  });
});

test('registerDeviceToken moves a token to the latest account', async () => {
  await otherUser.call(registerDeviceToken, IPHONE);

  expect(await readDocuments(DEVICE_TOKENS)).toMatchObject([{ userId: otherUser.id }]);
});

test('registerDeviceToken rejects a token with a slash', async () => {
  await expect(user.call(registerDeviceToken, { ...IPHONE, token: 'a/b' })).rejects.toMatchObject({
    code: 'invalid-input',
  });
});

test("unregisterDeviceToken leaves another account's token", async () => {
  await otherUser.call(unregisterDeviceToken, IPHONE);

  expect(await readDocuments(DEVICE_TOKENS)).toMatchObject([{ userId: user.id }]);
});
