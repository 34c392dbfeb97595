import AsyncStorage from '@react-native-async-storage/async-storage';
import { jsonrepair } from 'jsonrepair';
import type { z } from 'zod';
import { ApiError } from '@/domain/api/errors';
import { reportError } from '@/shared/errors/reportError';

/** One JSON value on the device. A released format changes only with a new `version`. */
export interface StorageEntry<Value> {
  name: string;
  version: number;
  schema: z.ZodType<Value>;
  /**
   * For data that exists only on this device. It parses what remains of a damaged value, and makes
   * the storage back up an unreadable value before replacing it.
   */
  recoverySchema?: z.ZodType<Value>;
  /** Runs when `read` finds no value. */
  migration?: {
    /** The entries of earlier releases. They are removed after the new value is saved. */
    sources: StorageEntry<unknown>[];
    /** Reads `sources` from `storage`. Resolves to `null` if there is nothing to migrate. */
    buildValue(storage: Pick<DeviceStorage, 'read'>): Promise<Value | null>;
  };
}

export interface DeviceStorage {
  /**
   * Resolves to `null` if the value is missing or unreadable. Rejects only on an I/O error for an
   * entry with a `recoverySchema`.
   */
  read<Value>(entry: StorageEntry<Value>): Promise<Value | null>;
  /** Rejects with `storage-failed`. */
  write<Value>(entry: StorageEntry<Value>, value: Value): Promise<void>;
  /** For a value that the app works without. A failure is reported to the operator only. */
  writeInBackground<Value>(entry: StorageEntry<Value>, value: Value): void;
  /** Rejects with `storage-failed`. */
  remove(entry: StorageEntry<unknown>): Promise<void>;
  /** Whether `read` has found a value of `entry` unreadable, in this run or an earlier one. */
  hasUnreadableValue(entry: StorageEntry<unknown>): Promise<boolean>;
  /** Lists the names of the stored entries that start with `namePrefix`. */
  listNames(namePrefix: string): Promise<string[]>;
  /** Removes every value of the namespace, backups included, and ignores every later write. */
  clear(): Promise<void>;
}

/** An account's namespace is its uid. */
export function createDeviceStorage(namespace: string, backend = AsyncStorage): DeviceStorage {
  const prefix = `ichizen/${namespace}/`;
  const keysToBackUp = new Set<string>();
  let isCleared = false;

  function getKey({ name, version }: StorageEntry<unknown>): string {
    return `${prefix}${name}/v${version}`;
  }

  async function read<Value>(entry: StorageEntry<Value>): Promise<Value | null> {
    const { schema, recoverySchema } = entry;
    let json: string | null;
    try {
      json = await backend.getItem(getKey(entry));
    } catch (error) {
      reportEntryError(error, 'read', entry);
      if (!recoverySchema) return null;
      keysToBackUp.add(getKey(entry));
      throw new ApiError('storage-failed', `reading failed: ${String(error)}`);
    }
    if (json === null) return migrateEntry(entry);

    try {
      return schema.parse(JSON.parse(json));
    } catch {
      // The parser's own error can quote the user's text.
      reportEntryError(new Error('the stored value is damaged'), 'parse', entry);
      if (!recoverySchema) return null;
      keysToBackUp.add(getKey(entry));
      return recoverValue(json, recoverySchema);
    }
  }

  async function migrateEntry<Value>(entry: StorageEntry<Value>): Promise<Value | null> {
    if (!entry.migration) return null;
    const value = await entry.migration.buildValue({ read });
    try {
      if (value !== null) await write(entry, value);
      await Promise.all(entry.migration.sources.map(remove));
    } catch (error) {
      // The sources remain, so the next `read` migrates again.
      reportEntryError(error, 'migrate', entry);
    }
    return value;
  }

  function write<Value>(entry: StorageEntry<Value>, value: Value): Promise<void> {
    return replaceItem(getKey(entry), JSON.stringify(value));
  }

  function writeInBackground<Value>(entry: StorageEntry<Value>, value: Value): void {
    write(entry, value).catch((error: unknown) => reportEntryError(error, 'write', entry));
  }

  async function remove(entry: StorageEntry<unknown>): Promise<void> {
    // A remaining source would restore the value on the next `read`.
    const keys = [...(entry.migration?.sources ?? []), entry].map(getKey);
    await Promise.all(keys.map((key) => replaceItem(key, null)));
  }

  async function replaceItem(key: string, json: string | null): Promise<void> {
    if (isCleared) return;
    try {
      if (keysToBackUp.has(key)) await backUpItem(key);
      await (json === null ? backend.removeItem(key) : backend.setItem(key, json));
    } catch (error) {
      throw new ApiError('storage-failed', `writing failed: ${String(error)}`);
    }
  }

  async function backUpItem(key: string): Promise<void> {
    const json = await backend.getItem(key);
    if (json !== null) await backend.setItem(`${key}/backup/${Date.now()}`, json);
    keysToBackUp.delete(key);
  }

  async function hasUnreadableValue(entry: StorageEntry<unknown>): Promise<boolean> {
    for (const key of [entry, ...(entry.migration?.sources ?? [])].map(getKey)) {
      if (keysToBackUp.has(key) || (await listKeys(`${key}/backup/`)).length > 0) return true;
    }
    return false;
  }

  async function listNames(namePrefix: string): Promise<string[]> {
    const keys = await listKeys(prefix + namePrefix);
    return keys.flatMap((key) => /^(.+)\/v\d+$/.exec(key.slice(prefix.length))?.[1] ?? []);
  }

  async function clear(): Promise<void> {
    isCleared = true;
    await backend.multiRemove(await listKeys(prefix));
  }

  async function listKeys(keyPrefix: string): Promise<string[]> {
    return (await backend.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  }

  return { read, write, writeInBackground, remove, hasUnreadableValue, listNames, clear };
}

function recoverValue<Value>(json: string, recoverySchema: z.ZodType<Value>): Value | null {
  try {
    return recoverySchema.parse(JSON.parse(jsonrepair(json)));
  } catch {
    // Nothing is recoverable, and `read` has reported the damage.
    return null;
  }
}

function reportEntryError(
  error: unknown,
  operation: string,
  { name }: StorageEntry<unknown>,
): void {
  // Ids follow the first slash.
  reportError(error, `storage.${operation}.${name.split('/')[0]}`);
}
