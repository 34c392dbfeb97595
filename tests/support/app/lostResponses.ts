const originalFetch = globalThis.fetch;
const faults = new Map();

beforeEach(() => faults.clear());

globalThis.fetch = async (url, request) => {
  const name = String(url).split('?')[0].split('/').at(-1);
  const fault = faults.get(name);
  if (!fault) return originalFetch(url, request);

  faults.delete(name);
  if (fault.isDelivered) await originalFetch(url, request);
  await fault.onDrop?.();
  fault.resolve();
  throw new TypeError('Network request failed');
};

/**
 * The next request to `name` runs on the server, and its response never reaches the app. `onDrop`
 * runs before the app notices. Resolves when the response has been dropped.
 */
export function dropNextResponse(name, onDrop) {
  return new Promise((resolve) => faults.set(name, { isDelivered: true, onDrop, resolve }));
}

/** The next request to `name` never reaches the server. */
export function dropNextRequest(name, onDrop) {
  return new Promise((resolve) => faults.set(name, { isDelivered: false, onDrop, resolve }));
}
