import { ApiError } from '@/domain/api/errors';
import { getHiddenPhotoContract } from '@/domain/media/photos';
import { isActiveModerator } from '@/domain/moderation/visibility';
import { requireProfile } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { isPrivateUpload } from './isPrivateUpload';
import { fetchPhotoBytes, fetchUpload, PHOTO_CONTENT_TYPE } from './uploads';

/** Returns a photo to a moderator or to its owner, also while servePhoto returns 404 for it. */
export const getHiddenPhoto = defineCallable({
  contract: getHiddenPhotoContract,
  checkAccess: requireProfile,
  dailyLimit: 10_000,
  handle: async ({ services, caller, input: { url, variant } }) => {
    const upload = await fetchUpload(services, url);
    const isOwn = upload?.ownerId === caller.id;
    if (!isOwn && !isActiveModerator(caller)) {
      throw new ApiError('permission-denied', `uid (${caller.id}) does not own url (${url})`);
    }

    // A moderator gets the same response for a private upload as for a missing one.
    const isReadable = upload && (isOwn || !(await isPrivateUpload(services, upload)));
    const bytes = isReadable && (await fetchPhotoBytes(services, upload, variant));
    if (!bytes) throw new ApiError('photo-missing', `url (${url}) has no upload`, { url });
    return { dataUri: `data:${PHOTO_CONTENT_TYPE};base64,${bytes.toString('base64')}`, isOwn };
  },
});
