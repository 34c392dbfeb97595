import * as Notifications from 'expo-notifications';
import type { z } from 'zod';
import type { PushPermission } from './pushService';

export async function getPermission(): Promise<PushPermission> {
  return convertPermission(await Notifications.getPermissionsAsync());
}

export async function requestPermission(): Promise<PushPermission> {
  return convertPermission(await Notifications.requestPermissionsAsync());
}

function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Delivers the taps whose data matches `payloadSchema`, and leaves the rest to other subscribers. */
export function subscribeToTaps<Payload>(
  payloadSchema: z.ZodType<Payload>,
  handler: (payload: Payload) => void,
): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    const payload = payloadSchema.safeParse(response.notification.request.content.data);
    if (!payload.success) return;
    // Otherwise the next subscriber would receive the same tap.
    Notifications.clearLastNotificationResponse();
    handler(payload.data);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}
