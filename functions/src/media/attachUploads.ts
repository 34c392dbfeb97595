import { ApiError } from '@/domain/api/errors';
import { parseUploadId } from '@/domain/media/uploadUrl';
import type { User } from '@/domain/users/user';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { getCollection } from '../runtime/database';
import type { ServerServices } from '../runtime/services';
import { releaseUploads } from './releaseUploads';
import { UPLOADS, type Upload, type UploadTarget } from './uploads';

interface Attachment {
  ownerId: string;
  target: UploadTarget;
  urls: string[];
  /** The target's stored URLs, as read in this transaction. */
  previousUrls?: string[];
}

/**
 * Makes `urls` the target's photos, and releases those that it no longer has. It reads and then
 * writes, so call it after the transaction's other reads and before its other writes.
 *
 * Throws `photo-missing`, with `values.url`, for a URL that is not an unused upload of `ownerId`.
 */
export async function attachUploads(
  services: ServerServices,
  transaction: Transaction,
  { ownerId, target, urls, previousUrls = [] }: Attachment,
): Promise<void> {
  async function findUnusedUpload(url: string): Promise<DocumentReference<Upload>> {
    const uploadId = parseUploadId(url);
    if (uploadId !== null) {
      const reference = getCollection(services, UPLOADS).doc(uploadId);
      const upload = (await transaction.get(reference)).data();
      if (upload?.ownerId === ownerId && upload.target === null) return reference;
    }
    throw new ApiError(
      'photo-missing',
      `url (${url}) is not an unused upload of ownerId (${ownerId})`,
      { url },
    );
  }

  const addedUrls = urls.filter((url) => !previousUrls.includes(url));
  const removedUrls = previousUrls.filter((url) => !urls.includes(url));
  const references = [];
  for (const url of addedUrls) references.push(await findUnusedUpload(url));

  await releaseUploads(services, transaction, target, removedUrls);
  for (const reference of references) transaction.update(reference, { target });
}

/** attachUploads for `avatarUrl`, which replaces the stored avatar of `user`. */
export function attachAvatar(
  services: ServerServices,
  transaction: Transaction,
  user: Pick<User, 'id' | 'avatarUrl'>,
  avatarUrl: string | null,
): Promise<void> {
  return attachUploads(services, transaction, {
    ownerId: user.id,
    target: { type: 'user', id: user.id },
    urls: avatarUrl === null ? [] : [avatarUrl],
    previousUrls: user.avatarUrl === null ? [] : [user.avatarUrl],
  });
}
