import * as Notifications from 'expo-notifications';
import { z } from 'zod';
import { i18n } from '@/shared/i18n/i18n';
import { getPermission, requestPermission, subscribeToTaps } from '../push/systemNotifications';
import type { Reminder, ReminderService } from './reminderService';

const CHANNEL_ID = 'reminders';
const payloadSchema = z.object({ ideaId: z.string() });

export function createExpoReminderService(): ReminderService {
  let lastReplacement: Promise<unknown> = Promise.resolve();

  return {
    getPermission,
    async requestPermission() {
      await createChannel();
      return requestPermission();
    },
    replaceReminders(reminders) {
      const replacement = lastReplacement.then(() => scheduleReminders(reminders));
      lastReplacement = Promise.allSettled([replacement]);
      return replacement;
    },
    subscribeToTaps: (handler) => subscribeToTaps(payloadSchema, ({ ideaId }) => handler(ideaId)),
  };
}

/** A channel of its own lets an Android user silence reminders and pushes separately. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('reminder.title'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Reminders are the app's only scheduled notifications. */
async function scheduleReminders(reminders: Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (reminders.length > 0) await createChannel();
  for (const { triggerAt, title, body, ideaId } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { ideaId } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: triggerAt,
        channelId: CHANNEL_ID,
      },
    });
  }
}
