import * as Notifications from 'expo-notifications';
import { ANDROID_CHANNEL_ID, pushPayloadSchema } from '@/domain/push/pushPayload';
import type { FirebaseClients } from '@/shared/firebase/firebaseClients';
import { i18n } from '@/shared/i18n/i18n';
import type { PushService } from './pushService';
import { getPermission, requestPermission, subscribeToTaps } from './systemNotifications';
import { createTokenRegistration } from './tokenRegistration';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Uses the device's own APNs or FCM token, so no relay service is involved. */
export function createExpoPushService(firebase: FirebaseClients): PushService {
  const registration = createTokenRegistration(firebase);
  Notifications.setNotificationHandler({
    handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
  });

  return {
    getPermission,
    async requestPermission() {
      await createChannel();
      return requestPermission();
    },
    async getToken() {
      await createChannel();
      const deviceToken = await Notifications.getDevicePushTokenAsync();
      return {
        platform: deviceToken.type === 'ios' ? 'ios' : 'android',
        token: String(deviceToken.data),
      };
    },
    register: (token) => registration.register(token),
    async unregister() {
      await registration.unregister();
      await Notifications.dismissAllNotificationsAsync();
    },
    onReceive: (handler) => subscribeToTaps(pushPayloadSchema, handler),
  };
}

/** Android 13 needs a channel before it asks for permission or issues a token. iOS ignores this. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('notifications.title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}
