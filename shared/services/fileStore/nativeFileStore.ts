import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ApiError } from '@/domain/api/errors';
import { EXPORT_DIRECTORY } from '../fileSharer/nativeFileSharer';
import type { FileStore } from './fileStore';

const ROOT_DIRECTORY = 'photos';
// Expo's camera, picker and manipulator leave a copy of each photo, and an interrupted print its PDF.
const CACHE_DIRECTORIES = [EXPORT_DIRECTORY, 'Camera', 'ImagePicker', 'ImageManipulator', 'Print'];

export const NATIVE_FILE_STORE: FileStore = {
  async save(uid, sourceUri) {
    const name = `${uid}/${randomUUID()}.webp`;
    try {
      getAccountDirectory(uid).create({ idempotent: true, intermediates: true });
      await new File(sourceUri).copy(getFile(name));
    } catch (error) {
      throw new ApiError('storage-failed', `copying the photo failed: ${String(error)}`);
    }
    return name;
  },
  list(uid) {
    const directory = getAccountDirectory(uid);
    const files = directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
    return Promise.resolve(files.map((file) => `${uid}/${file.name}`));
  },
  async readText(name) {
    const file = getFile(name);
    return file.exists ? file.text() : null;
  },

  async writeText(name, text) {
    const file = getFile(name);
    try {
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
    } catch (error) {
      await deleteIfPresent(file);
      throw new ApiError('storage-failed', `writing the file failed: ${String(error)}`);
    }
  },

  resolveUri: (name) => getFile(name).uri,
  readBase64: async (uri) => new File(uri).base64(),
  remove: (name) => deleteIfPresent(getFile(name)),

  async clear(uid) {
    await deleteIfPresent(getAccountDirectory(uid));
    // A cache that cannot be cleared must not fail the sign-out.
    await Promise.allSettled([
      ...CACHE_DIRECTORIES.map((name) => deleteIfPresent(new Directory(Paths.cache, name))),
      Image.clearDiskCache(),
    ]);
  },
};

function getAccountDirectory(uid: string): Directory {
  return new Directory(Paths.document, ROOT_DIRECTORY, uid);
}

function getFile(name: string): File {
  return new File(Paths.document, ROOT_DIRECTORY, name);
}

function deleteIfPresent(entry: Directory | File): Promise<void> {
  return new Promise((resolve) => {
    if (entry.exists) entry.delete();
    resolve();
  });
}
