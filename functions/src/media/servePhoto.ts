import { EVENTS } from '@/domain/events/event';
import { PHOTO_ENDPOINT_NAME, photoVariantSchema } from '@/domain/media/photos';
import { buildUploadUrl } from '@/domain/media/uploadUrl';
import { isUserHidden } from '@/domain/moderation/visibility';
import { POSTS } from '@/domain/posts/post';
import { USERS } from '@/domain/users/user';
import { LRUCache } from 'lru-cache';
import { fetchDocument } from '../runtime/database';
import { defineHttpEndpoint } from '../runtime/httpEndpoint';
import type { ServerServices } from '../runtime/services';
import { fetchPhotoBytes, fetchUpload, PHOTO_CONTENT_TYPE, type UploadTarget } from './uploads';

// Bounds how long an HTTP cache can show a photo after it is hidden.
const MAX_AGE_SECONDS = 3_600;

/** An upload's bytes and target never change. Whether the target shows it is read for each request. */
const recentPhotos = new LRUCache<string, { bytes: Buffer; target: UploadTarget }>({
  maxSize: 128 * 1024 * 1024,
  sizeCalculation: ({ bytes }) => bytes.length,
});

export const servePhoto = defineHttpEndpoint({
  name: PHOTO_ENDPOINT_NAME,
  handle: async (services, request, response) => {
    const bytes = await fetchVisiblePhoto(services, request.path);
    if (!bytes) {
      response.set('Cache-Control', 'no-store').sendStatus(404);
      return;
    }
    response
      .set('Cache-Control', `private, max-age=${MAX_AGE_SECONDS}`)
      .type(PHOTO_CONTENT_TYPE)
      .send(bytes);
  },
});

async function fetchVisiblePhoto(
  services: ServerServices,
  path: string,
): Promise<Buffer | undefined> {
  const [uploadId = '', variantName] = path.split('/').slice(-2);
  const variant = photoVariantSchema.safeParse(variantName).data;
  if (!variant) return undefined;

  const url = buildUploadUrl(uploadId);
  const cacheKey = `${uploadId}/${variant}`;
  const recentPhoto = recentPhotos.get(cacheKey);
  if (recentPhoto)
    return (await isShown(services, url, recentPhoto.target)) ? recentPhoto.bytes : undefined;

  const upload = await fetchUpload(services, url);
  if (!upload?.target || !(await isShown(services, url, upload.target))) return undefined;
  const bytes = await fetchPhotoBytes(services, upload, variant);
  if (bytes) recentPhotos.set(cacheKey, { bytes, target: upload.target });
  return bytes;
}

/** Tells whether the target is visible and still has the photo at `url`. */
async function isShown(
  services: ServerServices,
  url: string,
  { type, id }: UploadTarget,
): Promise<boolean> {
  if (type === 'post') {
    const post = await fetchDocument(services, POSTS, id);
    return post?.status === 'visible' && post.photoUrls.includes(url);
  }
  if (type === 'event') {
    const event = await fetchDocument(services, EVENTS, id);
    return event?.status === 'visible' && event.coverUrl === url;
  }
  const user = await fetchDocument(services, USERS, id);
  return user?.avatarUrl === url && !isUserHidden(user);
}
