/** A DeviceStorage that serialises and parses like the real one. */
export function createMemoryStorage() {
  const jsonByName = new Map();
  return {
    read: async ({ name, schema }) =>
      jsonByName.has(name) ? schema.parse(JSON.parse(jsonByName.get(name))) : null,
    write: async ({ name }, value) => void jsonByName.set(name, JSON.stringify(value)),
    remove: async ({ name }) => void jsonByName.delete(name),
  };
}
