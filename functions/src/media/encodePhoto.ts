import { ApiError } from '@/domain/api/errors';
import { MAX_PHOTO_EDGES, MAX_UPLOAD_PIXELS, type PhotoVariant } from '@/domain/media/photos';
import pLimit from 'p-limit';
import type { default as createSharp, OutputInfo, Sharp, WebpOptions } from 'sharp';

// Leaves room for the document's name under Firestore's limit of 1 MiB.
const MAX_FILE_BYTES = 1_000_000;
const OVERSIZE_SCALE = 0.75;
const FULL_ENCODING = { quality: 72 };
// Lists download these most, and draw them at over 2 pixels per point, which hides the artefacts.
const LIST_ENCODING = { quality: 55, effort: 6 };
const RESIZE_OPTIONS = { fit: 'inside', withoutEnlargement: true } as const;

// Every other decoder, such as SVG's, stays closed to uploaded bytes.
const ALLOWED_DECODERS = [
  'VipsForeignLoadJpegBuffer',
  'VipsForeignLoadPngBuffer',
  'VipsForeignLoadWebpBuffer',
];

export type PhotoFiles = Record<PhotoVariant, Buffer>;

// A progressive JPEG or an interlaced PNG is held whole while it is decoded: up to 200 MB.
const limitDecoding = pLimit(1);

let sharpPromise: Promise<typeof createSharp> | undefined;

/** Re-encodes an image as upright WebP variants without metadata. It never enlarges one. */
export async function encodePhoto(source: Buffer): Promise<PhotoFiles> {
  const sharp = await (sharpPromise ??= loadSharp());
  try {
    // assertPixelCount applies a lower limit than sharp's own, with its own error code.
    const image = sharp(source, { autoOrient: true, limitInputPixels: false });
    await assertPixelCount(image);
    const { data, info } = await limitDecoding(() => decodeImage(image));
    const { width, height, channels } = info;
    const pixels = sharp(data, { raw: { width, height, channels } });
    const [full, card, thumbnail] = await Promise.all([
      encodeVariant(pixels, MAX_PHOTO_EDGES.full, FULL_ENCODING),
      encodeVariant(pixels, MAX_PHOTO_EDGES.card, LIST_ENCODING),
      encodeVariant(pixels, MAX_PHOTO_EDGES.thumbnail, LIST_ENCODING),
    ]);
    return { full, card, thumbnail };
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError(
      'photo-invalid',
      `source is not a valid JPEG, PNG or WebP: ${String(error)}`,
    );
  }
}

/** Imports sharp on first use, so that the other functions start without its native library. */
async function loadSharp(): Promise<typeof createSharp> {
  const { default: sharp } = await import('sharp');
  // The operation cache would keep each decoder's memory after its request.
  sharp.cache(false);
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: ALLOWED_DECODERS });
  return sharp;
}

/** Reads the header only, so an oversized image is rejected before it is decoded. */
async function assertPixelCount(image: Sharp): Promise<void> {
  const { width, height } = await image.metadata();
  if (width * height > MAX_UPLOAD_PIXELS) {
    throw new ApiError(
      'photo-too-large',
      `width (${width}) × height (${height}) exceeds ${MAX_UPLOAD_PIXELS} pixels`,
    );
  }
}

/** Returns the opaque pixels of the largest variant, from which every variant is encoded. */
function decodeImage(image: Sharp): Promise<{ data: Buffer; info: OutputInfo }> {
  return image
    .resize(MAX_PHOTO_EDGES.full, MAX_PHOTO_EDGES.full, RESIZE_OPTIONS)
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });
}

async function encodeVariant(
  image: Sharp,
  maxEdge: number,
  encoding: WebpOptions,
): Promise<Buffer> {
  const bytes = await image
    .clone()
    .resize(maxEdge, maxEdge, RESIZE_OPTIONS)
    .webp(encoding)
    .toBuffer();
  return bytes.length <= MAX_FILE_BYTES
    ? bytes
    : encodeVariant(image, Math.floor(maxEdge * OVERSIZE_SCALE), encoding);
}
