import { getEventId, NOTIFICATIONS } from '@/domain/notifications/notification';
import { defineTrigger } from '../runtime/trigger';
import { APNS_KEY_SECRET } from './apnsSender';
import { sendPush } from './sendPush';

/** Runs after the action has committed, so a push outage cannot affect it. */
export const onNotificationWritten = defineTrigger({
  name: 'onNotificationWritten',
  collection: NOTIFICATIONS,
  options: { secrets: [APNS_KEY_SECRET] },
  handle: async (services, { before, after }) => {
    if (!after || (before && getEventId(before) === getEventId(after))) return;
    await sendPush(services, after);
  },
});
