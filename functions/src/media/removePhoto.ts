import { removePhotoContract } from '@/domain/media/photos';
import { parseUploadId } from '@/domain/media/uploadUrl';
import { requireNewOrActiveUser } from '../runtime/access';
import { defineCallable } from '../runtime/callable';
import { readDocument, runTransaction } from '../runtime/database';
import { deleteUpload, UPLOADS } from './uploads';

/** Deletes the caller's upload unless it is in use: after a lost response, its post may be published. */
export const removePhoto = defineCallable({
  contract: removePhotoContract,
  checkAccess: requireNewOrActiveUser,
  dailyLimit: 300,
  handle: async ({ services, caller, input: { url }, markAsRetry }) => {
    const uploadId = parseUploadId(url);
    if (uploadId === null) return;

    return runTransaction(services, async (transaction) => {
      const upload = await readDocument(services, transaction, UPLOADS, uploadId);
      if (!upload) markAsRetry();
      if (upload?.ownerId === caller.uid && upload.target === null) {
        deleteUpload(services, transaction, uploadId);
      }
    });
  },
});
