import { ApiError } from '@/domain/api/errors';
import type { MediaStore } from '@/shared/services/mediaStore/mediaStore';

export interface MemoryMediaStore extends MediaStore {
  /** The local URI of each stored upload, by its `memory://` URL. */
  files: Map<string, string>;
  /** The local URI of every call to `upload`, failed ones too. */
  attemptedUris: string[];
  /** Rejects one upload, after `skipCount` others. */
  failUpload(options?: { skipCount?: number; error?: Error }): void;
  /** Holds every upload until the returned function is called. */
  delayUploads(): () => void;
}

export function createMemoryMediaStore(): MemoryMediaStore {
  const files = new Map<string, string>();
  const attemptedUris: string[] = [];
  const errorsByAttemptIndex = new Map<number, Error>();
  let delay = Promise.resolve();

  function resolveUri(url: string): string {
    return files.get(url) ?? url;
  }

  return {
    files,
    attemptedUris,
    async upload(localUri) {
      const attemptIndex = attemptedUris.push(localUri) - 1;
      await delay;
      const error = errorsByAttemptIndex.get(attemptIndex);
      if (error) throw error;

      const url = `memory://photo-${attemptIndex}`;
      files.set(url, localUri);
      return { url };
    },
    remove(url) {
      files.delete(url);
      return Promise.resolve();
    },
    resolveUri,
    fetchHiddenUri: (url) => Promise.resolve(resolveUri(url)),
    saveCopies: () => Promise.resolve(),
    removeCopies: () => Promise.resolve(),
    failUpload({ skipCount = 0, error = new ApiError('unreachable', 'failUpload was set') } = {}) {
      errorsByAttemptIndex.set(attemptedUris.length + skipCount, error);
    },
    delayUploads() {
      let resumeUploads: () => void;
      delay = new Promise((resolve) => (resumeUploads = resolve));
      return () => resumeUploads();
    },
  };
}
