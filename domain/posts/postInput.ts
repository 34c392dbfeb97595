import { z } from 'zod';
import { idSchema, isoInstantSchema } from '../documents';
import { photoUrlsSchema } from '../media/photos';
import { placeInputSchema } from '../places/placeInput';
import { buildTextSchema } from '../text/userText';
import { audienceSchema } from './audience';
import { categorySchema } from './categories';

export const MAX_POST_TEXT_LENGTH = 500;

export const minutesSchema = z
  .int('minutesNotInteger')
  .min(5, 'minutesOutOfRange')
  .max(720, 'minutesOutOfRange');

/** What the author fills in. */
export const postContentSchema = z.object({
  category: categorySchema,
  text: buildTextSchema({
    minLength: 1,
    maxLength: MAX_POST_TEXT_LENGTH,
    tooShort: 'postTextRequired',
    tooLong: 'postTextTooLong',
  }),
  photoUrls: photoUrlsSchema,
  minutes: minutesSchema,
  place: placeInputSchema.nullable(),
  activityDate: z.iso.date(),
  audience: audienceSchema,
});
export type PostContent = z.infer<typeof postContentSchema>;

export const createPostContract = {
  name: 'createPost',
  input: postContentSchema.extend({
    // The client creates `id`, so that a retry after a lost response publishes once.
    id: idSchema,
    composedAt: isoInstantSchema,
    eventId: idSchema.nullable().default(null),
    // A retry with a higher value was edited in the outbox, and updates the published post.
    outboxRevision: z.int().nonnegative().default(0),
    photoUrls: postContentSchema.shape.photoUrls.default([]),
    place: postContentSchema.shape.place.default(null),
    audience: audienceSchema.default('public'),
  }),
  output: z.object({ pointsAwarded: z.int() }),
};
export type CreatePostInput = z.input<typeof createPostContract.input>;

export const editPostContract = {
  name: 'editPost',
  // Without `audience`, the post keeps its own.
  input: postContentSchema.extend({ postId: idSchema, audience: audienceSchema.optional() }),
  output: z.null(),
};

export const cancelPostContract = {
  name: 'cancelPost',
  input: z.object({ postId: idSchema }),
  output: z.object({ isPublished: z.boolean() }),
};
