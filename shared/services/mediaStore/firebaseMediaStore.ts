import { randomUUID } from 'expo-crypto';
import { ApiError } from '@/domain/api/errors';
import {
  assertUploadSize,
  PHOTO_ENDPOINT_NAME,
  removePhotoContract,
  uploadPhotoContract,
} from '@/domain/media/photos';
import { parseUploadId } from '@/domain/media/uploadUrl';
import { callFunction } from '@/shared/firebase/callFunction';
import type { FirebaseClients } from '@/shared/firebase/firebaseClients';
import type { FileStore } from '../fileStore/fileStore';
import { createHiddenPhotoStore } from './hiddenPhotos';
import type { MediaStore } from './mediaStore';

// Enough for a 500 KB photo at 50 kbit/s.
const UPLOAD_TIMEOUT_MS = 120_000;

/** `functionsUrl` is the address of the HTTP functions, without a trailing slash. */
export function createFirebaseMediaStore(
  firebase: FirebaseClients,
  fileStore: FileStore,
  functionsUrl: string,
): MediaStore {
  // By `localUri`, until its upload succeeds.
  const pendingRequestIds = new Map<string, string>();

  return {
    async upload(localUri) {
      const base64 = await fileStore.readBase64(localUri).catch((error: unknown) => {
        throw new ApiError('photo-invalid', `localUri cannot be read: ${String(error)}`);
      });
      assertUploadSize(base64);
      const input = { base64, requestId: pendingRequestIds.get(localUri) ?? randomUUID() };
      pendingRequestIds.set(localUri, input.requestId);
      const upload = await callFunction(firebase, uploadPhotoContract, input, UPLOAD_TIMEOUT_MS);
      pendingRequestIds.delete(localUri);
      return upload;
    },
    async remove(url) {
      await callFunction(firebase, removePhotoContract, { url });
    },
    resolveUri(url, variant) {
      const uploadId = parseUploadId(url);
      return uploadId === null
        ? url
        : `${functionsUrl}/${PHOTO_ENDPOINT_NAME}/${uploadId}/${variant}`;
    },
    ...createHiddenPhotoStore(firebase, fileStore),
  };
}
