import { z } from 'zod';
import { platformSchema } from '../appVersions/minimumVersion';
import { defineCollection, instantSchema } from '../documents';

const pushTokenSchema = z.object({
  /** `ios` is an APNs token, and `android` an FCM token. */
  platform: platformSchema,
  // An APNs token becomes part of a request path.
  token: z.string().regex(/^[\w:-]{1,1024}$/),
});
export type PushToken = z.infer<typeof pushTokenSchema>;

const deviceTokenSchema = pushTokenSchema.extend({
  userId: z.string(),
  registeredAt: instantSchema,
  /** The start of the session that registered the token. If absent, `registeredAt` stands for it. */
  signedInAt: instantSchema.optional(),
});
export type DeviceToken = z.infer<typeof deviceTokenSchema>;

export const DEVICE_TOKENS = defineCollection('deviceTokens', deviceTokenSchema);

export const registerDeviceTokenContract = {
  name: 'registerDeviceToken',
  input: pushTokenSchema,
  output: z.null(),
};

export const unregisterDeviceTokenContract = {
  name: 'unregisterDeviceToken',
  input: pushTokenSchema.pick({ token: true }),
  output: z.null(),
};
