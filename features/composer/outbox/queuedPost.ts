import { z } from 'zod';
import { errorDetailsSchema } from '@/domain/api/errors';
import { audienceSchema } from '@/domain/posts/audience';
import { postSchema } from '@/domain/posts/post';
import type { PostContent } from '@/domain/posts/postInput';
import { localPhotoSchema, type LocalPhoto } from '@/shared/services/mediaStore/photoUploader';

// The stored schemas check shapes and no limits, so that a stricter limit never drops a post.

const localContentSchema = postSchema
  .pick({ category: true, text: true, minutes: true, place: true, activityDate: true })
  .extend({
    photos: z.array(localPhotoSchema),
    audience: audienceSchema,
    eventId: z.string().nullish(),
  });

/** PostContent whose photos may not be uploaded yet. */
export type LocalContent = z.infer<typeof localContentSchema>;

export const queuedPostSchema = z.object({
  id: z.string(),
  content: localContentSchema,
  composedAt: z.iso.datetime(),
  /** Counts the edits made in the outbox. */
  revision: z.int(),
  /** A createPost request has left the device, so the server may hold the post. */
  wasSubmitted: z.boolean(),
  /** Hidden from the user, and kept until the server holds nothing of it. */
  isDiscarded: z.boolean(),
  /** Why it cannot be sent as it is. It then waits for an edit, a retry or a discard. */
  permanentError: errorDetailsSchema.nullable().catch(null),
});
export type QueuedPost = z.infer<typeof queuedPostSchema>;

export function listFileNames(photos: LocalPhoto[]): string[] {
  return photos.flatMap((photo) => photo.fileName ?? []);
}

export function listPhotoUrls(photos: LocalPhoto[]): string[] {
  return photos.flatMap((photo) => photo.url ?? []);
}

export function setPhotoUrl(
  photos: LocalPhoto[],
  fileName: string,
  url: string | null,
): LocalPhoto[] {
  return photos.map((photo) => (photo.fileName === fileName ? { fileName, url } : photo));
}

/** Every photo must have its `url`. */
export function convertToPostContent({ photos, ...fields }: LocalContent): PostContent {
  return { ...fields, photoUrls: listPhotoUrls(photos) };
}

/** Such a rejection proves that the post is unpublished, so an edit may start a new date window. */
export function needsNewDate({ permanentError }: QueuedPost): boolean {
  return (
    permanentError?.code === 'queued-post-expired' ||
    permanentError?.code === 'activity-date-out-of-range'
  );
}

/** Its unreadable fields hold defaults, which the user has not checked yet. */
export function isDamaged({ permanentError }: QueuedPost): boolean {
  return permanentError?.code === 'queued-post-damaged';
}
