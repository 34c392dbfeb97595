import * as Notifications from 'expo-notifications';
import { createExpoPushService } from './expoPushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('@/shared/i18n/i18n', () => ({ i18n: { t: (key) => key } }));
jest.mock('./tokenRegistration', () => ({ createTokenRegistration: jest.fn() }));

const PAYLOAD = { screen: 'profile', userId: 'user', notificationId: 'notification' };

const push = createExpoPushService({});
const handler = jest.fn();

beforeEach(() => jest.resetAllMocks());

function buildResponse(data) {
  return { notification: { request: { content: { data } } } };
}

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('requestPermission maps %j to %s', async (status, expected) => {
  Notifications.requestPermissionsAsync.mockResolvedValue(status);

  expect(await push.requestPermission()).toBe(expected);
});

test('onReceive delivers the tap that launched the app once', () => {
  let lastResponse = buildResponse({ ...PAYLOAD, 'google.message_id': '1' });
  Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  Notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));

  push.onReceive(handler);
  push.onReceive(handler);

  expect(handler.mock.calls).toEqual([[PAYLOAD]]);
});

test('onReceive delivers only the taps that carry a valid payload', () => {
  push.onReceive(handler);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(buildResponse({ screen: 'unknown' }));
  emitResponse(buildResponse(PAYLOAD));

  expect(handler.mock.calls).toEqual([[PAYLOAD]]);
});
