import * as Notifications from 'expo-notifications';
import { createExpoPushService } from '../push/expoPushService';
import { createExpoReminderService } from './expoReminderService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('@/shared/i18n/i18n', () => ({ i18n: { t: (key) => key } }));
jest.mock('../push/tokenRegistration', () => ({ createTokenRegistration: jest.fn() }));

const REMINDER = { triggerAt: new Date(0), title: 'Title', body: 'Body', ideaId: 'kairanban' };

const service = createExpoReminderService();
let scheduledRequests;

beforeEach(() => {
  scheduledRequests = [];
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    scheduledRequests.push(request),
  );
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(
    async () => (scheduledRequests = []),
  );
});

test('replaceReminders schedules a date trigger that carries the ideaId', async () => {
  await service.replaceReminders([REMINDER]);

  expect(scheduledRequests).toMatchObject([
    {
      content: { body: 'Body', data: { ideaId: 'kairanban' } },
      trigger: { type: 'date', date: REMINDER.triggerAt },
    },
  ]);
});

test('replaceReminders cancels the reminders of a call that is still running', async () => {
  await Promise.all([service.replaceReminders([REMINDER, REMINDER]), service.replaceReminders([])]);

  expect(scheduledRequests).toEqual([]);
});

test('subscribeToTaps receives the launching tap after the push service has subscribed', () => {
  const handler = jest.fn();
  let lastResponse = { notification: { request: { content: { data: { ideaId: 'kairanban' } } } } };
  Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  Notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));

  createExpoPushService({}).onReceive(jest.fn());
  service.subscribeToTaps(handler);

  expect(handler.mock.calls).toEqual([['kairanban']]);
});
