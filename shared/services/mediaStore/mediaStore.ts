import type { PhotoVariant } from '@/domain/media/photos';

export interface MediaStore {
  /** Rejects with an ApiError. A retry cannot fix `photo-invalid` or `photo-too-large`. */
  upload(localUri: string): Promise<{ url: string }>;
  /** Removes an upload, unless a post or a profile uses it. */
  remove(url: string): Promise<void>;
  /** Returns the address to load. A local URI is returned unchanged. */
  resolveUri(url: string, variant: PhotoVariant): string;
  /**
   * Resolves to a data URI, for a moderator or the owner, also while the photo has no public address.
   * The device keeps a copy of the owner's `card` and `thumbnail` variants for offline use.
   */
  fetchHiddenUri(url: string, variant: PhotoVariant): Promise<string>;
  /** Fetches those copies in advance. It never rejects. */
  saveCopies(urls: string[]): Promise<void>;
  /** It never rejects. */
  removeCopies(urls: string[]): Promise<void>;
}
