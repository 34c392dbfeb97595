import { randomUUID } from 'node:crypto';
import { assertUploadSize, uploadPhotoContract } from '@/domain/media/photos';
import { buildUploadUrl } from '@/domain/media/uploadUrl';
import { USERS } from '@/domain/users/user';
import { requireActiveUser, requireSignIn, type Identity } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { fetchDocument } from '../runtime/database';
import type { ServerServices } from '../runtime/services';
import { encodePhoto } from './encodePhoto';
import { createUpload } from './uploads';

export const uploadPhoto = defineCallable({
  contract: uploadPhotoContract,
  checkAccess: requireUploader,
  dailyLimit: 300,
  options: { memory: '1GiB', concurrency: 4, timeoutSeconds: 120 },
  handle: async ({ services, caller, input }) => {
    assertUploadSize(input.base64);
    const files = await encodePhoto(Buffer.from(input.base64, 'base64'));

    const id = randomUUID();
    const upload = { id, ownerId: caller.uid, target: null, createdAt: services.getNow() };
    await createUpload(services, upload, files);
    return { url: buildUploadUrl(id) };
  },
});

/** Admits an active user, and one without a profile, whose avatar is uploaded first. */
async function requireUploader(
  identity: Identity | null,
  services: ServerServices,
): Promise<Identity> {
  const uploader = requireSignIn(identity);
  const user = await fetchDocument(services, USERS, uploader.uid);
  if (user && user.status !== 'active') await requireActiveUser(identity, services);
  return uploader;
}
