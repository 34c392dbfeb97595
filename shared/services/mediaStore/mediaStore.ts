import type { PhotoVariant } from '@/domain/media/photos';

export interface MediaStore {
  /** Rejects with an ApiError. A retry cannot fix `photo-invalid` or `photo-too-large`. */
  upload(localUri: string): Promise<{ url: string }>;
  /** Removes an upload, unless a post or a profile uses it. */
  remove(url: string): Promise<void>;
  /** Returns the address to load. A local URI is returned unchanged. */
  resolveUri(url: string, variant: PhotoVariant): string;
  /** Like resolveUri, for a moderator or the owner while the photo is hidden from the public. */
  fetchHiddenUri(url: string, variant: PhotoVariant): Promise<string>;
}
