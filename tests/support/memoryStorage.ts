/** A DeviceStorage for tests that run in Node. */
export function createMemoryStorage() {
  const values = new Map();
  return {
    read: async ({ name }) => values.get(name) ?? null,
    write: async ({ name }, value) => void values.set(name, value),
    remove: async ({ name }) => void values.delete(name),
  };
}
