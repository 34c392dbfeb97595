import { z } from 'zod';

/** A file on the device, with its `url` once uploaded, or a photo that only the server holds. */
export const localPhotoSchema = z.union([
  z.object({ fileName: z.string(), url: z.string().nullable() }),
  z.object({ fileName: z.null(), url: z.string() }),
]);
export type LocalPhoto = z.infer<typeof localPhotoSchema>;

/** Uploads each file once, however often the save that needs it is retried. */
export interface PhotoUploader {
  /** Resolves to the URL of `photo`. */
  ensureUploaded: (photo: LocalPhoto) => Promise<string>;
  /** Call it when the server no longer holds the upload of `fileName`. */
  invalidateUpload: (fileName: string) => void;
}

export function createPhotoUploader(
  uploadFile: (fileName: string) => Promise<{ url: string }>,
): PhotoUploader {
  const urlsByFileName = new Map<string, string>();

  return {
    async ensureUploaded({ fileName, url }) {
      if (fileName === null) return url;
      const uploadedUrl = url ?? urlsByFileName.get(fileName) ?? (await uploadFile(fileName)).url;
      urlsByFileName.set(fileName, uploadedUrl);
      return uploadedUrl;
    },
    invalidateUpload: (fileName) => void urlsByFileName.delete(fileName),
  };
}
