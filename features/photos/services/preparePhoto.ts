import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import { ApiError } from '@/domain/api/errors';
import { MAX_PHOTO_EDGES } from '@/domain/media/photos';
import type { Size } from './zoomTransform';

const MAX_AVATAR_EDGE = 512;
const WEBP_QUALITY = 0.8;

/** Returns the URI of an upright WebP without metadata, whose long edge is at most 1,600 px. */
export function preparePhoto(sourceUri: string): Promise<string> {
  return encodeImage(sourceUri, (context, { width, height }) => {
    const maxEdge = MAX_PHOTO_EDGES.full;
    if (Math.max(width, height) <= maxEdge) return;
    context.resize(width > height ? { width: maxEdge } : { height: maxEdge });
  });
}

/** Like preparePhoto, cropped to the central square and at most 512 px wide. */
export function prepareAvatar(sourceUri: string): Promise<string> {
  return encodeImage(sourceUri, (context, { width, height }) => {
    const edge = Math.min(width, height);
    context.crop({
      originX: Math.floor((width - edge) / 2),
      originY: Math.floor((height - edge) / 2),
      width: edge,
      height: edge,
    });
    if (edge > MAX_AVATAR_EDGE) context.resize({ width: MAX_AVATAR_EDGE });
  });
}

/** Re-encodes the pixels even if `applyEdits` changes nothing, so no GPS tag leaves the device. */
async function encodeImage(
  sourceUri: string,
  applyEdits: (context: ImageManipulatorContext, uprightSize: Size) => void,
): Promise<string> {
  try {
    const context = ImageManipulator.manipulate(sourceUri);
    const source = await context.renderAsync();
    applyEdits(context, source);
    const result = await context.renderAsync();
    // JPEG would turn transparent pixels black. WebP keeps them, and the server makes them white.
    const { uri } = await result.saveAsync({ format: SaveFormat.WEBP, compress: WEBP_QUALITY });
    // A decoded 12-megapixel photo holds 48 MB of native memory until it is released.
    for (const sharedObject of [source, result, context]) sharedObject.release();
    return uri;
  } catch (error) {
    throw new ApiError('photo-invalid', `sourceUri cannot be decoded: ${String(error)}`);
  }
}
