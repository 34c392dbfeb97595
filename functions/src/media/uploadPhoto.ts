import { randomUUID } from 'node:crypto';
import { assertUploadSize, uploadPhotoContract } from '@/domain/media/photos';
import { buildUploadUrl } from '@/domain/media/uploadUrl';
import { requireNewOrActiveUser } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { encodePhoto } from './encodePhoto';
import { createUpload, fetchUnattachedUpload } from './uploads';

export const uploadPhoto = defineCallable({
  contract: uploadPhotoContract,
  checkAccess: requireNewOrActiveUser,
  dailyLimit: 300,
  handle: async ({
    services,
    caller,
    input: { base64, requestId = randomUUID() },
    markAsRetry,
  }) => {
    assertUploadSize(base64);
    const existingUpload = await fetchUnattachedUpload(services, caller.uid, requestId);
    if (existingUpload) {
      markAsRetry();
      return { url: buildUploadUrl(existingUpload.id) };
    }

    const files = await encodePhoto(Buffer.from(base64, 'base64'));

    const id = randomUUID();
    const upload = {
      id,
      requestId,
      ownerId: caller.uid,
      target: null,
      createdAt: services.getNow(),
    };
    await createUpload(services, upload, files);
    return { url: buildUploadUrl(id) };
  },
});
