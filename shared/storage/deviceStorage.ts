import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

/** One JSON value on the device. A released format changes only with a new `version`. */
export interface StorageEntry<Value> {
  name: string;
  version: number;
  schema: z.ZodType<Value>;
}

export interface DeviceStorage {
  /** Resolves to `null` if the value is missing or does not match the entry's schema. */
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

  return {
    async read(entry) {
      const json = await AsyncStorage.getItem(getKey(entry));
      return json === null ? null : (entry.schema.safeParse(JSON.parse(json)).data ?? null);
    },
    write: (entry, value) => AsyncStorage.setItem(getKey(entry), JSON.stringify(value)),
    remove: (entry) => AsyncStorage.removeItem(getKey(entry)),
    async clear() {
      const keys = await AsyncStorage.getAllKeys();
      await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
    },
  };
}
