import type { FileStore } from '@/shared/services/fileStore/fileStore';

/** Keeps each file as a data URI in `files`. The preview passes `localStorage`, to survive a reload. */
export function createMemoryFileStore(files: Record<string, string> = {}): FileStore {
  function listNames(uid: string): string[] {
    return Object.keys(files).filter((name) => name.startsWith(`${uid}/`));
  }

  function deleteFiles(names: string[]): Promise<void> {
    for (const name of names) delete files[name];
    return Promise.resolve();
  }

  return {
    async save(uid, sourceUri) {
      const name = `${uid}/${Math.random().toString(36).slice(2)}.jpg`;
      files[name] = `data:image/jpeg;name=${name};base64,${await readBase64(sourceUri)}`;
      return name;
    },
    list: (uid) => Promise.resolve(listNames(uid).filter((name) => name.split('/').length === 2)),
    readText: (name) => Promise.resolve(files[name] ?? null),
    writeText: (name, text) => new Promise((resolve) => resolve(void (files[name] = text))),
    resolveUri: (name) => files[name] ?? `missing:${name}`,
    readBase64,
    remove: (name) => deleteFiles([name]),
    clear: (uid) => deleteFiles(listNames(uid)),
  };
}

async function readBase64(uri: string): Promise<string> {
  if (uri.startsWith('data:')) return uri.slice(uri.indexOf(',') + 1);
  if (!uri.startsWith('blob:')) throw new Error(`uri (${uri}) is not a data or blob URI`);

  const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}
