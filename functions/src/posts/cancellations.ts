import { defineCollection, instantSchema } from '@/domain/documents';
import type { DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';
import { getCollection } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

const cancellationSchema = z.object({ userId: z.string(), expiresAt: instantSchema });

export const POST_CANCELLATIONS = defineCollection('postCancellations', cancellationSchema);

/** While this document exists, createPost does not publish `postId` for `userId`. */
export function getCancellationReference(
  services: ServerServices,
  userId: string,
  postId: string,
): DocumentReference<z.infer<typeof cancellationSchema>> {
  return getCollection(services, POST_CANCELLATIONS).doc(`${userId}_${postId}`);
}
