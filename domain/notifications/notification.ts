import { z } from 'zod';
import { instantSchema, type CollectionDefinition } from '../documents';
import { rankSchema } from '../points/ranks';

const baseSchema = z.object({
  id: z.string(),
  userId: z.string(),
  targetId: z.string(),
  read: z.boolean(),
  createdAt: instantSchema,
});

const notificationSchema = z.discriminatedUnion('type', [
  /** `targetId` is the user. */
  baseSchema.extend({ type: z.literal('rank-up'), rank: rankSchema }),
  /** One row per post, which is `targetId`. `actorIds` lists the latest likers, newest first. */
  baseSchema.extend({ type: z.literal('like'), actorIds: z.array(z.string()) }),
]);
export type Notification = z.infer<typeof notificationSchema>;

export const NOTIFICATIONS: CollectionDefinition<Notification> = {
  path: 'notifications',
  schema: notificationSchema,
};
