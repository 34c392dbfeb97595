import { hash } from 'node:crypto';
import { DEVICE_TOKENS, type DeviceToken } from '@/domain/push/deviceToken';
import type { DocumentReference } from 'firebase-admin/firestore';
import { getCollection } from '../runtime/database';
import { parseOrReport } from '../runtime/parseOrReport';
import type { ServerServices } from '../runtime/services';
import { fetchAuthUser, isSessionValid } from '../runtime/sessions';

const MAX_DEVICE_COUNT = 10;

/** The id derives from the token alone, so a token belongs to one account at a time. */
export function getDeviceTokenReference(
  services: ServerServices,
  token: string,
): DocumentReference<DeviceToken> {
  return getCollection(services, DEVICE_TOKENS).doc(hash('sha256', token));
}

/** Returns the tokens of the user's latest signed-in devices, and deletes those of ended sessions. */
export async function fetchDeviceTokens(
  services: ServerServices,
  userId: string,
): Promise<DeviceToken[]> {
  const { docs } = await getCollection(services, DEVICE_TOKENS)
    .where('userId', '==', userId)
    .orderBy('registeredAt', 'desc')
    .limit(MAX_DEVICE_COUNT)
    .get();
  if (docs.length === 0) return [];

  const authUser = await fetchAuthUser(services, userId);
  const deviceTokens: DeviceToken[] = [];
  for (const document of docs) {
    const deviceToken = parseOrReport(document);
    if (!deviceToken) continue;
    if (isSessionValid(authUser, deviceToken.signedInAt ?? deviceToken.registeredAt)) {
      deviceTokens.push(deviceToken);
    } else {
      // The precondition keeps a token that a new session has just registered again.
      await document.ref.delete({ lastUpdateTime: document.updateTime });
    }
  }
  return deviceTokens;
}
