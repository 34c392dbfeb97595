import { z } from 'zod';
import { notificationTargetSchema } from '../notifications/target';

export const ANDROID_CHANNEL_ID = 'activity';

/** The data of a push: its recipient, its notification, and what a tap opens. */
export const pushPayloadSchema = notificationTargetSchema.and(
  z.object({ userId: z.string(), notificationId: z.string() }),
);
export type PushPayload = z.infer<typeof pushPayloadSchema>;
