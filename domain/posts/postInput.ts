import { z } from 'zod';
import { idSchema, isoInstantSchema } from '../documents';
import { buildTextSchema } from '../text/userText';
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
  minutes: minutesSchema,
  activityDate: z.iso.date(),
});
export type PostContent = z.infer<typeof postContentSchema>;

export const createPostContract = {
  name: 'createPost',
  // The client creates `id`, so that a retry after a lost reply publishes once.
  input: postContentSchema.extend({ id: idSchema, composedAt: isoInstantSchema }),
  output: z.object({ pointsAwarded: z.int() }),
};
