import { ApiError } from '@/domain/api/errors';
import { getHiddenPhotoContract } from '@/domain/media/photos';
import { parseUploadId } from '@/domain/media/uploadUrl';
import { isActiveModerator } from '@/domain/moderation/visibility';
import { POSTS } from '@/domain/posts/post';
import { listSnapshotPhotoUrls, REPORTS } from '@/domain/safety/report';
import { requireProfile } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { fetchDocument, getCollection } from '../runtime/database';
import { parseRows } from '../runtime/parseOrReport';
import type { ServerServices } from '../runtime/services';
import { fetchPhotoBytes, fetchUpload, PHOTO_CONTENT_TYPE, type Upload } from './uploads';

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

/** An upload is private until it is attached, and in a private post unless a report shows it. */
async function isPrivateUpload(services: ServerServices, { id, target }: Upload): Promise<boolean> {
  if (target?.type !== 'post') return target === null;
  if ((await fetchDocument(services, POSTS, target.id))?.audience === 'public') return false;

  const { docs } = await getCollection(services, REPORTS)
    .where('targetType', '==', target.type)
    .where('targetId', '==', target.id)
    .get();
  return parseRows(docs)
    .flatMap((report) => listSnapshotPhotoUrls(report.snapshot))
    .every((url) => parseUploadId(url) !== id);
}
