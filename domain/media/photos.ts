import { z } from 'zod';
import { ApiError } from '../api/errors';
import { idSchema } from '../documents';
import { WELL_FORMED_TEXT } from '../text/userText';

export const MAX_PHOTO_COUNT = 4;
export const MAX_UPLOAD_BYTES = 5 * 1024 * 1024;
export const MAX_UPLOAD_PIXELS = 25_000_000;

export const photoVariantSchema = z.enum(['full', 'card', 'thumbnail']);
export type PhotoVariant = z.infer<typeof photoVariantSchema>;

/** The longest edge of each variant, in pixels. */
export const MAX_PHOTO_EDGES: Record<PhotoVariant, number> = {
  full: 1_600,
  card: 900,
  thumbnail: 240,
};

export const photoUrlSchema = z.string().max(200, { abort: true }).regex(WELL_FORMED_TEXT);

/** A post's photos. The first is the cover. */
export const photoUrlsSchema = z
  .array(photoUrlSchema)
  .max(MAX_PHOTO_COUNT)
  .refine((urls) => new Set(urls).size === urls.length, 'photoUrls has a duplicate');

export function assertUploadSize(base64: string): void {
  const paddingLength = base64.slice(-2).split('=').length - 1;
  const byteCount = Math.floor(((base64.length - paddingLength) * 3) / 4);
  if (byteCount > MAX_UPLOAD_BYTES) {
    throw new ApiError('photo-too-large', `byteCount (${byteCount}) exceeds ${MAX_UPLOAD_BYTES}`);
  }
}

/** The HTTP function that serves `/<upload id>/<variant>`. */
export const PHOTO_ENDPOINT_NAME = 'servePhoto';

export const uploadPhotoContract = {
  name: 'uploadPhoto',
  group: 'photoApi' as const,
  input: z.object({
    base64: z.string(),
    /** An idempotency key, so that a retry after a lost response stores the photo once. */
    requestId: idSchema.optional(),
  }),
  output: z.object({ url: z.string() }),
};

export const removePhotoContract = {
  name: 'removePhoto',
  input: z.object({ url: photoUrlSchema }),
  output: z.null(),
};

export const getHiddenPhotoContract = {
  name: 'getHiddenPhoto',
  input: z.object({ url: photoUrlSchema, variant: photoVariantSchema }),
  output: z.object({ dataUri: z.string(), isOwn: z.boolean() }),
};
