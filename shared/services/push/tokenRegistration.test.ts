import { callFunction } from '@/shared/firebase/callFunction';
import { createDeviceStorage } from '@/shared/storage/deviceStorage';
import { createTokenRegistration } from './tokenRegistration';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@/shared/firebase/callFunction', () => ({ callFunction: jest.fn() }));

const PUSH_TOKEN = { platform: 'ios', token: 'iphone' };

beforeEach(() => callFunction.mockClear());

function createRegistration(uid, authTime) {
  const currentUser = { uid, getIdTokenResult: async () => ({ authTime }) };
  return createTokenRegistration({ auth: { currentUser } });
}

test('register sends one request per session', async () => {
  for (const authTime of ['first', 'first', 'second']) {
    await createRegistration('aoi', authTime).register(PUSH_TOKEN);
  }

  expect(callFunction).toHaveBeenCalledTimes(2);
});

test('unregister finds a registration that was saved without authTime', async () => {
  const key = { name: 'push-registration', version: 1 };
  await createDeviceStorage('mei').write(key, { token: 'iphone', renewAtMs: 0 });

  await createRegistration('mei', 'first').unregister();

  expect(callFunction).toHaveBeenCalledWith(expect.anything(), expect.anything(), {
    token: 'iphone',
  });
});
