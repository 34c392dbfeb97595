import { defineCollection, instantSchema } from '@/domain/documents';
import { photoVariantSchema, type PhotoVariant } from '@/domain/media/photos';
import { parseUploadId } from '@/domain/media/uploadUrl';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { fetchDocument, getCollection } from '../runtime/database';
import type { ServerServices } from '../runtime/services';
import type { PhotoFiles } from './encodePhoto';

export const PHOTO_CONTENT_TYPE = 'image/webp';

const uploadTargetSchema = z.object({ type: z.enum(['post', 'event', 'user']), id: z.string() });
export type UploadTarget = z.infer<typeof uploadTargetSchema>;

const uploadSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  /** The idempotency key of the uploadPhoto request. Absent in format 1. */
  requestId: z.string().optional(),
  /** The one post, event or profile that shows the photo; `null` until it is attached. */
  target: uploadTargetSchema.nullable(),
  createdAt: instantSchema,
  /** Set once `target` has dropped a reported photo, which stays for moderators until then. */
  retainedUntil: instantSchema.optional(),
});
export type Upload = z.infer<typeof uploadSchema>;

export const UPLOADS = defineCollection('uploads', uploadSchema);

const uploadFileSchema = z.object({ bytes: z.custom<Buffer>((value) => Buffer.isBuffer(value)) });
type UploadFile = z.infer<typeof uploadFileSchema>;

/** One document for each variant of an upload. */
export const UPLOAD_FILES = defineCollection('uploadFiles', uploadFileSchema);

function getFileReference(
  services: ServerServices,
  uploadId: string,
  variant: PhotoVariant,
): DocumentReference<UploadFile> {
  return getCollection(services, UPLOAD_FILES).doc(`${uploadId}_${variant}`);
}

export async function createUpload(
  services: ServerServices,
  upload: Upload,
  files: PhotoFiles,
): Promise<void> {
  const batch = services.firestore.batch();
  batch.create(getCollection(services, UPLOADS).doc(upload.id), upload);
  for (const variant of photoVariantSchema.options) {
    batch.create(getFileReference(services, upload.id, variant), { bytes: files[variant] });
  }
  await batch.commit();
}

export async function fetchUpload(
  services: ServerServices,
  url: string,
): Promise<Upload | undefined> {
  const uploadId = parseUploadId(url);
  return uploadId === null ? undefined : fetchDocument(services, UPLOADS, uploadId);
}

export async function fetchUnattachedUpload(
  services: ServerServices,
  ownerId: string,
  requestId: string,
): Promise<Upload | undefined> {
  const { docs } = await getCollection(services, UPLOADS)
    .where('ownerId', '==', ownerId)
    .where('requestId', '==', requestId)
    .where('target', '==', null)
    .limit(1)
    .get();
  return docs[0]?.data();
}

export async function fetchPhotoBytes(
  services: ServerServices,
  upload: Upload,
  variant: PhotoVariant,
): Promise<Buffer | undefined> {
  return (await getFileReference(services, upload.id, variant).get()).data()?.bytes;
}

/** Deletes an upload with its files. */
export function deleteUpload(
  services: ServerServices,
  transaction: Transaction,
  uploadId: string,
): void {
  transaction.delete(getCollection(services, UPLOADS).doc(uploadId));
  for (const variant of photoVariantSchema.options) {
    transaction.delete(getFileReference(services, uploadId, variant));
  }
}
