import * as logger from 'firebase-functions/logger';
import { isUserHidden } from '@/domain/moderation/visibility';
import { getActorIds, getEventId, type Notification } from '@/domain/notifications/notification';
import type { PushToken } from '@/domain/push/deviceToken';
import { DEFAULT_SETTINGS, SETTINGS, type PushToggle } from '@/domain/users/settings';
import { USERS } from '@/domain/users/user';
import { fetchDocument } from '../runtime/database';
import type { ServerServices } from '../runtime/services';
import { hasBlockBetween } from '../safety/assertNotBlocked';
import { buildPushMessage } from './buildPushMessage';
import { fetchDeviceTokens, getDeviceTokenReference } from './deviceTokens';
import type { PushMessage } from './pushSender';
import { recordPushAttempt } from './recordPushAttempt';

const TOGGLES_BY_TYPE: Record<Notification['type'], PushToggle | null> = {
  like: 'pushLikes',
  comment: 'pushComments',
  reply: 'pushComments',
  tip: 'pushTips',
  'rank-up': 'pushRankUps',
  moderation: null,
};

/** Sends `notification` to its recipient's devices at most once, unless a toggle or block stops it. */
export async function sendPush(
  services: ServerServices,
  notification: Notification,
): Promise<void> {
  const { userId, type } = notification;
  const deviceTokens = await fetchDeviceTokens(services, userId);
  if (deviceTokens.length === 0) return;

  const settings = (await fetchDocument(services, SETTINGS, userId)) ?? DEFAULT_SETTINGS;
  const toggle = TOGGLES_BY_TYPE[type];
  if (toggle && !settings[toggle]) return;

  const [actorId] = getActorIds(notification);
  if (actorId && (await hasBlockBetween(services, userId, actorId))) return;

  const actor = actorId ? await fetchDocument(services, USERS, actorId) : undefined;
  // A hidden user's name can be the reported content, and a deleted user has none.
  const actorName = actor && !isUserHidden(actor) ? actor.displayName : undefined;
  const message = buildPushMessage(notification, settings.language, actorName);
  const isFirstAttempt = await recordPushAttempt(services, getEventId(notification));
  if (!isFirstAttempt) return;
  await Promise.all(
    deviceTokens.map((deviceToken) => sendToDevice(services, deviceToken, message)),
  );
}

/** Logs a failure instead of rejecting, because a retry would repeat the push on other devices. */
async function sendToDevice(
  services: ServerServices,
  { platform, token }: PushToken,
  message: PushMessage,
): Promise<void> {
  try {
    const result = await services.pushSenders[platform].sendMessage(token, message);
    if (result === 'unregistered') await getDeviceTokenReference(services, token).delete();
  } catch (error) {
    logger.error(`Push to platform (${platform}) failed`, error);
  }
}
