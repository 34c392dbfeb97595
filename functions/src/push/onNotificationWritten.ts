import { getEventId, NOTIFICATIONS } from '@/domain/notifications/notification';
import { addMinutes } from 'date-fns/addMinutes';
import * as logger from 'firebase-functions/logger';
import { defineTrigger } from '../runtime/trigger';
import { APNS_KEY_SECRET } from './apnsSender';
import { sendPush } from './sendPush';

// Short, because a retry sends the text of the event, which may have been removed since.
const RETRY_PERIOD_MINUTES = 15;

/** Runs after the action has committed, so a push outage cannot affect it. */
export const onNotificationWritten = defineTrigger({
  name: 'onNotificationWritten',
  collection: NOTIFICATIONS,
  options: { secrets: [APNS_KEY_SECRET] },
  handle: async (services, { before, after }) => {
    if (!after || (before && getEventId(before) === getEventId(after))) return;
    try {
      await sendPush(services, after);
    } catch (error) {
      // Rejecting makes Cloud Functions redeliver the event, with backoff.
      if (services.getNow() < addMinutes(after.createdAt, RETRY_PERIOD_MINUTES)) throw error;
      logger.error(`The last attempt to push notification (${after.id}) failed`, error);
    }
  },
});
