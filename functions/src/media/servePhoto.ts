import { EVENTS } from '@/domain/events/event';
import { PHOTO_ENDPOINT_NAME, photoVariantSchema } from '@/domain/media/photos';
import { buildUploadUrl } from '@/domain/media/uploadUrl';
import { isUserHidden } from '@/domain/moderation/visibility';
import { POSTS } from '@/domain/posts/post';
import { USERS } from '@/domain/users/user';
import { fetchDocument } from '../runtime/database';
import { defineHttpEndpoint } from '../runtime/httpEndpoint';
import type { ServerServices } from '../runtime/services';
import { fetchPhotoBytes, fetchUpload, PHOTO_CONTENT_TYPE, type UploadTarget } from './uploads';

// Bounds how long an HTTP cache can show a photo after it is hidden.
const MAX_AGE_SECONDS = 3_600;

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

  const upload = await fetchUpload(services, buildUploadUrl(uploadId));
  if (!upload?.target || upload.retainedUntil) return undefined;
  if (!(await isTargetVisible(services, upload.target))) return undefined;
  return fetchPhotoBytes(services, upload, variant);
}

async function isTargetVisible(
  services: ServerServices,
  { type, id }: UploadTarget,
): Promise<boolean> {
  if (type === 'post') return (await fetchDocument(services, POSTS, id))?.status === 'visible';
  if (type === 'event') return (await fetchDocument(services, EVENTS, id))?.status === 'visible';
  const user = await fetchDocument(services, USERS, id);
  return user !== undefined && !isUserHidden(user);
}
