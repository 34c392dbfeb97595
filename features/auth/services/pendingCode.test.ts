import { clockStore, getNow } from '@/shared/time/clock';
import { sendCode } from './pendingCode';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'request-id' }));
jest.mock('@/shared/i18n/i18n', () => ({ getAppLanguage: () => 'en' }));
jest.useFakeTimers();

test("sendCode dates a code by the server's clock when the device's is ahead", async () => {
  clockStore.setState({ offsetMs: -5 * 60_000 });
  const channel = { storage: { writeInBackground: jest.fn() }, requestCode: jest.fn() };

  const { sentAt } = await sendCode(channel, 'aoi@example.com');

  expect(sentAt).toEqual(getNow());
});
