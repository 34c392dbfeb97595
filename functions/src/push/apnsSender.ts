import type { Provider, ProviderOptions } from '@parse/node-apn';
import { getUnixTime } from 'date-fns/getUnixTime';
import { z } from 'zod';
import { readProviderConfiguration } from '../runtime/providerConfiguration';
import { PUSH_TTL_MS, TransientPushError, type PushSender } from './pushSender';

export const APNS_KEY_SECRET = 'APNS_PRIVATE_KEY';

// `BadDeviceToken` (400) also results from a wrong APNS_ENVIRONMENT, so it removes no token.
const UNREGISTERED_STATUS = 410;
const PERMANENT_FAILURE_STATUSES = [400, 403, 404, 405, 413];

const environmentSchema = z.object({
  [APNS_KEY_SECRET]: z.string().includes('PRIVATE KEY'),
  APNS_KEY_ID: z.string().min(1),
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox']),
  APPLE_TEAM_ID: z.string().min(1),
  IOS_BUNDLE_ID: z.string().min(1),
});

interface ApnsConfiguration extends ProviderOptions {
  bundleId: string;
}

export function readApnsConfiguration(): ApnsConfiguration {
  const environment = readProviderConfiguration(environmentSchema);
  return {
    bundleId: environment.IOS_BUNDLE_ID,
    production: environment.APNS_ENVIRONMENT === 'production',
    token: {
      key: Buffer.from(environment.APNS_PRIVATE_KEY),
      keyId: environment.APNS_KEY_ID,
      teamId: environment.APPLE_TEAM_ID,
    },
  };
}

export function createApnsSender(getConfiguration: () => ApnsConfiguration): PushSender {
  // APNs throttles a provider that reconnects or signs a new token for each message.
  let provider: Provider | undefined;

  return {
    async sendMessage(token, { title, body, collapseId, payload }) {
      const { bundleId, ...providerOptions } = getConfiguration();
      const { default: apn } = await import('@parse/node-apn');
      provider ??= new apn.Provider(providerOptions);

      const notification = new apn.Notification({
        topic: bundleId,
        pushType: 'alert',
        collapseId,
        expiry: getUnixTime(Date.now() + PUSH_TTL_MS),
        alert: { title, body },
        sound: 'default',
        // expo-notifications reads a remote notification's data from the top-level `body`.
        payload: { body: payload },
      });
      const [failure] = (await provider.send(notification, token)).failed;
      if (!failure) return 'sent';
      if (failure.status === UNREGISTERED_STATUS) return 'unregistered';
      const reason = failure.response?.reason ?? failure.error?.message;
      const message = `APNs request failed with status (${failure.status}) and reason (${reason})`;
      if (PERMANENT_FAILURE_STATUSES.includes(Number(failure.status))) throw new Error(message);

      // The SDK keeps using a connection that died while the instance was idle.
      if (failure.status === undefined) {
        void provider?.shutdown();
        provider = undefined;
      }
      throw new TransientPushError(message);
    },
  };
}
