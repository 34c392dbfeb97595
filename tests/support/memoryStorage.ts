import { createDeviceStorage } from '@/shared/storage/deviceStorage';

/** The part of AsyncStorage that DeviceStorage uses. While `isFull` is set, `setItem` rejects. */
function createMemoryBackend() {
  const items = new Map();
  return {
    items,
    isFull: false,
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      if (this.isFull) throw new Error('database or disk is full');
      items.set(key, value);
    },
    removeItem: async (key) => void items.delete(key),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
    getAllKeys: async () => [...items.keys()],
  };
}

/** A real DeviceStorage in memory. `editJson` changes the stored text of the entry `name`. */
export function createMemoryStorage() {
  const backend = createMemoryBackend();

  function editJson(name, transformJson) {
    const key =
      [...backend.items.keys()].find((other) => other.split('/').at(-2) === name) ??
      `ichizen/user/${name}/v1`;
    backend.items.set(key, transformJson(backend.items.get(key)));
  }

  return { ...createDeviceStorage('user', backend), backend, editJson };
}
