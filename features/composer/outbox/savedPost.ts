import { z } from 'zod';
import { idSchema } from '@/domain/documents';
import { placeSchema } from '@/domain/places/place';
import { audienceSchema } from '@/domain/posts/audience';
import { categorySchema } from '@/domain/posts/categories';
import { getJstDate } from '@/domain/time/calendar';
import { buildFilteredArraySchema } from '@/shared/storage/buildFilteredArraySchema';
import { getNow } from '@/shared/time/clock';
import { queuedPostSchema } from './queuedPost';

/** `permanentError` is stored as `refusal`. */
export const savedPostSchema = queuedPostSchema
  .omit({ permanentError: true })
  .extend({ refusal: queuedPostSchema.shape.permanentError });
export type SavedPost = z.infer<typeof savedPostSchema>;

/** Any `url` proves that the `fileName` before it is complete. The URL itself may be truncated. */
const damagedPhotoSchema = z
  .object({ fileName: z.string(), url: z.json() })
  .transform(({ fileName }) => ({ fileName, url: null }));

/** Keeps each readable field, and gives the others a default. */
export const damagedContentSchema = z.object({
  category: categorySchema.catch('community'),
  text: z.string().catch(''),
  photos: buildFilteredArraySchema(damagedPhotoSchema),
  minutes: z.int().catch(0),
  place: placeSchema.nullable().catch(null),
  activityDate: z.iso.date().catch(() => getJstDate(getNow())),
  audience: audienceSchema.catch('private'),
  eventId: idSchema.nullish().catch(null),
});

/** A damaged post is not sent until the user has checked it in the editor. */
export const damagedPostSchema = z
  .object({
    id: idSchema.catch(() => `recovered-${Date.now()}-${Math.random().toString(36).slice(2)}`),
    content: damagedContentSchema.catch(() => damagedContentSchema.parse({})),
    composedAt: z.iso.datetime().catch(() => getNow().toISOString()),
    revision: z.int().catch(0),
    wasSubmitted: z.boolean().catch(true),
    isDiscarded: z.boolean().catch(false),
  })
  .transform((post): SavedPost => ({
    ...post,
    refusal: { code: 'queued-post-damaged', values: {} },
  }));

/** Version 1 stores no audience. */
export const version1AudienceSchema = audienceSchema.default('public');

export const version1PostSchema = savedPostSchema.extend({
  content: savedPostSchema.shape.content.extend({ audience: version1AudienceSchema }),
});
