import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { reportError } from '@/shared/errors/reportError';

/** One JSON value on the device. A released format changes only with a new `version`. */
export interface StorageEntry<Value> {
  name: string;
  version: number;
  schema: z.ZodType<Value>;
  /** Runs when `read` finds no value. */
  migration?: {
    /** The entries of earlier releases. They are removed after the new value is saved. */
    sources: StorageEntry<unknown>[];
    /** Reads `sources` from `storage`. Resolves to `null` if there is nothing to migrate. */
    buildValue(storage: Pick<DeviceStorage, 'read'>): Promise<Value | null>;
  };
}

export interface DeviceStorage {
  /** Resolves to `null` if the value is missing, is not JSON or does not match the entry's schema. */
  read<Value>(entry: StorageEntry<Value>): Promise<Value | null>;
  write<Value>(entry: StorageEntry<Value>, value: Value): Promise<void>;
  remove(entry: StorageEntry<unknown>): Promise<void>;
  /** Removes every value of the namespace. */
  clear(): Promise<void>;
}

/** An account's namespace is its uid. */
export function createDeviceStorage(namespace: string): DeviceStorage {
  const prefix = `ichizen/${namespace}/`;

  function getKey({ name, version }: StorageEntry<unknown>): string {
    return `${prefix}${name}/v${version}`;
  }

  async function read<Value>(entry: StorageEntry<Value>): Promise<Value | null> {
    const json = await AsyncStorage.getItem(getKey(entry));
    if (json === null) return migrate(entry);
    try {
      return entry.schema.parse(JSON.parse(json));
    } catch {
      // The parser's own error can quote the user's text.
      reportError(new Error(`stored value (${entry.name}) is unreadable`), 'storage.read');
      return null;
    }
  }

  async function migrate<Value>(entry: StorageEntry<Value>): Promise<Value | null> {
    if (!entry.migration) return null;
    const value = await entry.migration.buildValue({ read });
    try {
      if (value !== null) await write(entry, value);
      await Promise.all(entry.migration.sources.map(remove));
    } catch (error) {
      // The sources remain, so the next `read` migrates again.
      reportError(error, 'storage.migrate');
    }
    return value;
  }

  function write<Value>(entry: StorageEntry<Value>, value: Value): Promise<void> {
    return AsyncStorage.setItem(getKey(entry), JSON.stringify(value));
  }

  async function remove(entry: StorageEntry<unknown>): Promise<void> {
    // A remaining source would restore the value on the next `read`.
    const entries = [...(entry.migration?.sources ?? []), entry];
    await AsyncStorage.multiRemove(entries.map(getKey));
  }

  async function clear(): Promise<void> {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
  }

  return { read, write, remove, clear };
}
