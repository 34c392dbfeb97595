import { isUserHidden } from '@/domain/moderation/visibility';
import { getActorIds, getEventId, type Notification } from '@/domain/notifications/notification';
import { DEFAULT_SETTINGS, SETTINGS, type PushToggle } from '@/domain/users/settings';
import { USERS } from '@/domain/users/user';
import { fetchDocument } from '../runtime/database';
import type { ServerServices } from '../runtime/services';
import { hasBlockBetween } from '../safety/assertNotBlocked';
import { buildPushMessage } from './buildPushMessage';
import { fetchDeviceTokens } from './deviceTokens';
import { sendToDevice } from './sendToDevice';

const TOGGLES_BY_TYPE: Record<Notification['type'], PushToggle | null> = {
  like: 'pushLikes',
  comment: 'pushComments',
  reply: 'pushComments',
  tip: 'pushTips',
  'rank-up': 'pushRankUps',
  event: 'pushEvents',
  announcement: 'pushEvents',
  moderation: null,
};

/** Sends `notification` once to each of its recipient's devices, unless a toggle or block stops it. */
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
  const eventId = getEventId(notification);
  // An instance loses its CPU once the function rejects, so every send must settle first.
  const results = await Promise.allSettled(
    deviceTokens.map((deviceToken) => sendToDevice(services, eventId, deviceToken, message)),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
